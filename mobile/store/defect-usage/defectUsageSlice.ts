import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Defect } from '@topstitch/domain';

const MAX_RANKED_TYPE_COUNT = 4;
const NO_MARKER_KEY = 'none';

interface MarkerUsage {
  countByTypeId: Record<string, number>;
  /** The order shown during `shiftKey`. It only grows, so that no button moves within a shift. */
  rankedTypeIds: string[];
  shiftKey: string;
}

type UsageByMarkerId = Record<string, MarkerUsage>;

/** Returns the ids of the defect types most used at the marker, in their order for `shiftKey`. */
export function getMostUsedTypeIds(
  usageByMarkerId: UsageByMarkerId,
  markerId: Defect['markerId'],
  shiftKey: string,
): string[] {
  const usage = usageByMarkerId[markerId ?? NO_MARKER_KEY];
  if (!usage) return [];
  if (usage.shiftKey === shiftKey) return usage.rankedTypeIds;
  return Object.entries(usage.countByTypeId)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_RANKED_TYPE_COUNT)
    .map(([typeId]) => typeId);
}

const initialState: UsageByMarkerId = {};

const defectUsageSlice = createSlice({
  name: 'defectUsage',
  initialState,
  reducers: {
    defectsSaved(state, action: PayloadAction<{ defects: Defect[]; shiftKey: string }>): void {
      const { defects, shiftKey } = action.payload;
      for (const { markerId, defectTypeId } of defects) {
        const markerKey = markerId ?? NO_MARKER_KEY;
        const counts = state[markerKey]?.countByTypeId ?? {};
        const typeIds = new Set([...getMostUsedTypeIds(state, markerId, shiftKey), defectTypeId]);
        state[markerKey] = {
          countByTypeId: { ...counts, [defectTypeId]: (counts[defectTypeId] ?? 0) + 1 },
          rankedTypeIds: [...typeIds].slice(0, MAX_RANKED_TYPE_COUNT),
          shiftKey,
        };
      }
    },
  },
});

export const { defectsSaved } = defectUsageSlice.actions;
export const defectUsageReducer = defectUsageSlice.reducer;
