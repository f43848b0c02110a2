import { createSelector } from '@reduxjs/toolkit';
import type { InspectionType, Language } from '@topstitch/domain';
import { selectCatalog } from '../catalog/catalogSlice';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../types';
import type { UserSettings } from './settingsSlice';

/** The line, shift, type and operation of the user's new records. An id is null when the factory has none to offer. */
export interface WorkContext {
  lineId: string | null;
  shiftId: string | null;
  type: InspectionType;
  /** Null follows each piece's own operation. */
  operation: string | null;
}

export function selectUserSettings(state: RootState): UserSettings | undefined {
  const user = selectUser(state);
  return user ? state.settings.settingsByUserId[user.id] : undefined;
}

/** Returns null when neither a choice nor the user's profile names a language. */
export function selectLanguage(state: RootState): Language | null {
  const user = selectUser(state);
  const { signInLanguage, isSignInLanguagePending } = state.settings;
  if (!user || isSignInLanguagePending) return signInLanguage;
  return selectUserSettings(state)?.language ?? user.locale ?? signInLanguage;
}

export const selectUserLines = createSelector([selectUser, selectCatalog], (user, catalog) =>
  catalog.lines.filter((line) => !line.isArchived && user?.lineIds.includes(line.id)),
);

export const selectActiveShifts = createSelector([selectCatalog], (catalog) =>
  catalog.shifts.filter((shift) => !shift.isArchived),
);

/** Returns the first of `candidates` that `options` contains, or else the first option. */
function pickOption<Value>(
  options: readonly Value[],
  candidates: readonly (Value | null | undefined)[],
): Value | undefined {
  return (
    candidates.find((candidate) => options.some((option) => option === candidate)) ?? options[0]
  );
}

/** A choice that the admin has since withdrawn falls back to the user's default. */
export const selectWorkContext = createSelector(
  [selectUser, selectUserSettings, selectUserLines, selectActiveShifts, selectCatalog],
  (user, settings, lines, shifts, { factory }): WorkContext => ({
    lineId:
      pickOption(
        lines.map((line) => line.id),
        [settings?.lineId, user?.lineIds[0]],
      ) ?? null,
    shiftId:
      pickOption(
        shifts.map((shift) => shift.id),
        [settings?.shiftId, user?.shiftId],
      ) ?? null,
    type: pickOption(factory.inspectionTypes, [settings?.type, 'endline']) ?? 'endline',
    operation: factory.operations.find((operation) => operation === settings?.operation) ?? null,
  }),
);
