import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Dashboard, DashboardQuery, InspectionType } from '@topstitch/domain';

/** Across all users. A 60-line entry is about 20 KB, and each state write includes every entry. */
const MAX_CACHE_ENTRY_COUNT = 8;

export interface DashboardFilters {
  /** Null selects all of the user's lines. */
  lineId: string | null;
  shiftId: string | null;
  type: InspectionType;
}

/** The user's choice, which applies while their default filters still have `defaultsKey`. */
interface FilterSelection {
  filters: DashboardFilters;
  defaultsKey: string;
}

interface DashboardCacheEntry {
  cacheKey: string;
  dashboard: Dashboard;
}

interface DashboardState {
  selectionsByUserId: Record<string, FilterSelection>;
  /** Most recently fetched first. */
  cacheEntries: DashboardCacheEntry[];
}

const initialState: DashboardState = { selectionsByUserId: {}, cacheEntries: [] };

export function createDashboardCacheKey(userId: string, query: DashboardQuery): string {
  return [userId, query.date, query.lineId, query.shiftId, query.type].join('/');
}

const dashboardSlice = createSlice({
  name: 'dashboard',
  initialState,
  reducers: {
    saveDashboardFilters(state, action: PayloadAction<FilterSelection & { userId: string }>) {
      const { userId, ...selection } = action.payload;
      state.selectionsByUserId[userId] = selection;
    },
    cacheDashboard(state, { payload: entry }: PayloadAction<DashboardCacheEntry>) {
      const otherEntries = state.cacheEntries.filter(({ cacheKey }) => cacheKey !== entry.cacheKey);
      state.cacheEntries = [entry, ...otherEntries].slice(0, MAX_CACHE_ENTRY_COUNT);
    },
  },
});

export const { cacheDashboard, saveDashboardFilters } = dashboardSlice.actions;
export const dashboardReducer = dashboardSlice.reducer;
