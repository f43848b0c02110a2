import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS, type User } from '@topstitch/domain';
import { referenceUpdated } from '../catalog/catalogSlice';
import type { RootState } from '../types';

const PASSWORD_PROMPT_DELAY_MS = 5 * MINUTE_MS;

export interface RecentAccount {
  factoryCode: string;
  displayCode: string;
  name: string;
}

interface SessionState {
  /** `offline` and `needsPassword` are sessions without a token; `needsPassword` follows a 401. */
  status: 'signedOut' | 'expired' | 'authenticated' | 'offline' | 'needsPassword';
  /** Outlives a sign-out, so that screens can render once more while they unmount. */
  lastUser: User | null;
  expiresAtMs: number;
  /** Null unless the user has dismissed the password prompt. */
  promptDismissedAtMs: number | null;
  /** Latest first. */
  recentAccounts: RecentAccount[];
}

const initialState: SessionState = {
  status: 'signedOut',
  lastUser: null,
  expiresAtMs: 0,
  promptDismissedAtMs: null,
  recentAccounts: [],
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(
      state,
      { payload }: PayloadAction<{ user: User; expiresAtMs: number; hasToken: boolean }>,
    ): void {
      state.status = payload.hasToken ? 'authenticated' : 'offline';
      state.lastUser = payload.user;
      state.expiresAtMs = payload.expiresAtMs;
      state.promptDismissedAtMs = null;
    },
    sessionEnded(state, action: PayloadAction<'signedOut' | 'expired'>): void {
      state.status = action.payload;
    },
    passwordRequested(state, { payload: timeMs }: PayloadAction<number>): void {
      state.status = 'needsPassword';
      if (timeMs - (state.promptDismissedAtMs ?? 0) >= PASSWORD_PROMPT_DELAY_MS) {
        state.promptDismissedAtMs = null;
      }
    },
    passwordPromptOpened(state): void {
      state.promptDismissedAtMs = null;
    },
    passwordPromptDismissed(state, { payload: timeMs }: PayloadAction<number>): void {
      state.promptDismissedAtMs = timeMs;
    },
    recentAccountsLoaded(state, action: PayloadAction<RecentAccount[]>): void {
      state.recentAccounts = action.payload;
    },
  },
  extraReducers(builder): void {
    builder.addCase(referenceUpdated, (state, { payload: { user } }) => {
      // Every pull carries the profile; an equal one must not re-render the screens.
      if (JSON.stringify(user) !== JSON.stringify(state.lastUser)) state.lastUser = user;
    });
  },
});

export const {
  sessionStarted,
  sessionEnded,
  passwordRequested,
  passwordPromptOpened,
  passwordPromptDismissed,
  recentAccountsLoaded,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;

/** Returns null while nobody is signed in. */
export function selectUser({ session }: RootState): User | null {
  return session.status === 'signedOut' || session.status === 'expired' ? null : session.lastUser;
}

/** Returns the signed-in user or, after a sign-out, the previous one. */
export function selectLastUser({ session }: RootState): User {
  if (!session.lastUser) throw new Error('there is no user before the first sign-in');
  return session.lastUser;
}

/** Returns the user whose session ended without a sign-out, or null. */
export function selectExpiredUser({ session }: RootState): User | null {
  return session.status === 'expired' ? session.lastUser : null;
}

export function selectIsPasswordPromptOpen({ session }: RootState): boolean {
  return session.status === 'needsPassword' && session.promptDismissedAtMs === null;
}

export function selectRecentAccounts({ session }: RootState): RecentAccount[] {
  return session.recentAccounts;
}
