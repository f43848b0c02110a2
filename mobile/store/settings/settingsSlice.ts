import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InspectionType, Language } from '@topstitch/domain';

/** What one user chose on this device. An absent field follows their profile. */
export interface UserSettings {
  language?: Language;
  lineId?: string;
  shiftId?: string;
  type?: InspectionType;
  /** Null follows each piece's own operation. */
  operation?: string | null;
  /** The shift occurrence for which the user confirmed that they work overtime. */
  overtimeShiftKey?: string;
}

interface SettingsState {
  isScannerOnly: boolean;
  signInLanguage: Language | null;
  /** True until the user who chose `signInLanguage` has signed in and it has become theirs. */
  isSignInLanguagePending: boolean;
  settingsByUserId: Record<string, UserSettings>;
}

const initialState: SettingsState = {
  isScannerOnly: false,
  signInLanguage: null,
  isSignInLanguagePending: false,
  settingsByUserId: {},
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    scannerOnlyChanged(state, action: PayloadAction<boolean>): void {
      state.isScannerOnly = action.payload;
    },
    signInLanguageChanged(state, action: PayloadAction<Language>): void {
      state.signInLanguage = action.payload;
      state.isSignInLanguagePending = true;
    },
    userSettingsChanged(
      state,
      action: PayloadAction<{ userId: string; changes: UserSettings }>,
    ): void {
      const { userId, changes } = action.payload;
      state.settingsByUserId[userId] = { ...state.settingsByUserId[userId], ...changes };
      if (changes.language) state.isSignInLanguagePending = false;
    },
  },
});

export const { scannerOnlyChanged, signInLanguageChanged, userSettingsChanged } =
  settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
