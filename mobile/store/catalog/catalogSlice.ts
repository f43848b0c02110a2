import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  indexById,
  type Catalog,
  type DefectType,
  type Floor,
  type Inspector,
  type Line,
  type Marker,
  type MeasurementSpec,
  type Shift,
  type Style,
} from '@topstitch/domain';
import type { ReferenceUpdate } from '../../services/sync/syncEvents';
import type { RootState } from '../types';

interface CatalogState {
  /** Outlives a sign-out, so that screens can render once more while they unmount. */
  catalog: Catalog | null;
  utcOffsetMinutes: number;
}

/** The catalog's rows by id, including the archived ones. */
export interface CatalogIndex {
  floors: Map<string, Floor>;
  lines: Map<string, Line>;
  shifts: Map<string, Shift>;
  styles: Map<string, Style>;
  markers: Map<string, Marker>;
  defectTypes: Map<string, DefectType>;
  measurementSpecs: Map<string, MeasurementSpec>;
  inspectors: Map<string, Inspector>;
}

const initialState: CatalogState = { catalog: null, utcOffsetMinutes: 0 };

const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    referenceUpdated(state, { payload }: PayloadAction<ReferenceUpdate>): void {
      if (payload.catalog) state.catalog = payload.catalog;
      state.utcOffsetMinutes = payload.utcOffsetMinutes;
    },
  },
});

export const { referenceUpdated } = catalogSlice.actions;
export const catalogReducer = catalogSlice.reducer;

export function selectCatalog(state: RootState): Catalog {
  if (!state.catalog.catalog) throw new Error('the catalog is not loaded before the first sign-in');
  return state.catalog.catalog;
}

export function selectUtcOffsetMinutes(state: RootState): number {
  return state.catalog.utcOffsetMinutes;
}

export const selectCatalogIndex = createSelector([selectCatalog], (catalog): CatalogIndex => ({
  floors: indexById(catalog.floors),
  lines: indexById(catalog.lines),
  shifts: indexById(catalog.shifts),
  styles: indexById(catalog.styles),
  markers: indexById(catalog.styles.flatMap((style) => style.markers)),
  defectTypes: indexById(catalog.defectTypes),
  measurementSpecs: indexById(catalog.measurementSpecs),
  inspectors: indexById(catalog.inspectors),
}));
