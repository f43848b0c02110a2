import { getShiftOccurrence, isShiftRunning, type Language, type Shift } from '@topstitch/domain';
import { selectUtcOffsetMinutes } from '../catalog/catalogSlice';
import { selectUser } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectActiveShifts, selectUserSettings, selectWorkContext } from './settingsSelectors';
import { signInLanguageChanged, userSettingsChanged, type UserSettings } from './settingsSlice';

export interface ShiftStatus {
  shift: Shift;
  /** Identifies the current or nearest occurrence of `shift`. */
  shiftKey: string;
  /** True outside the hours of `shift`, until the user confirms overtime. */
  needsConfirmation: boolean;
  runningShift: Shift | undefined;
}

export function changeUserSettings(changes: UserSettings): AppThunk {
  return (dispatch, getState) => {
    const user = selectUser(getState());
    if (user) dispatch(userSettingsChanged({ userId: user.id, changes }));
  };
}

export function changeLanguage(language: Language): AppThunk {
  return (dispatch, getState) => {
    if (selectUser(getState())) dispatch(changeUserSettings({ language }));
    else dispatch(signInLanguageChanged(language));
  };
}

/** Compares the user's chosen shift with the clock. Returns null when there is no shift. */
export function getShiftStatus(): AppThunk<ShiftStatus | null> {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    const shifts = selectActiveShifts(state);
    const shift = shifts.find(({ id }) => id === selectWorkContext(state).shiftId);
    if (!shift) return null;

    const timeMs = clock.getTimeMs();
    const utcOffsetMinutes = selectUtcOffsetMinutes(state);
    const isRunning = (candidate: Shift): boolean =>
      isShiftRunning(candidate, timeMs, utcOffsetMinutes);
    const shiftKey = `${shift.id}/${getShiftOccurrence(shift, timeMs, utcOffsetMinutes).productionDate}`;

    return {
      shift,
      shiftKey,
      needsConfirmation:
        !isRunning(shift) && selectUserSettings(state)?.overtimeShiftKey !== shiftKey,
      runningShift: shifts.find(isRunning),
    };
  };
}
