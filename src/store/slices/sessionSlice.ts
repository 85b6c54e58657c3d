import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { setVisibilityEndpoint, type User, type Visibility } from '../../../domain/user/user';
import type { Account } from '../../api/authApi';
import type { RootState } from '../rootReducer';
import { createPendingInputsSelector, matchConfirmedCommand } from './commandsSlice';

interface SessionState {
  /** The owner of all persisted account data. It outlives an expired session. */
  account: Account | null;
  isSignedIn: boolean;
  user: User | null;
  /** From the server's report that there is no profile until the user has chosen a visibility. */
  isOnboarding: boolean;
  /** Held here until onboarding creates the profile. */
  safetyAckAt: number | null;
  /** The name from the latest Apple sign-in, which prefills a new profile. */
  appleName: string;
}

const initialState: SessionState = {
  account: null,
  isSignedIn: false,
  user: null,
  isOnboarding: false,
  safetyAckAt: null,
  appleName: '',
};

export const PERSISTED_SESSION_KEYS: (keyof SessionState)[] = [
  'account',
  'isSignedIn',
  'user',
  'isOnboarding',
  'safetyAckAt',
];

/** Resets every slice that belongs to the account. */
export const accountCleared = createAction('session/accountCleared');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: account }: PayloadAction<Account>) {
      state.account = account;
      state.isSignedIn = true;
    },
    sessionEnded(state) {
      state.isSignedIn = false;
    },
    userReceived(state, { payload: user }: PayloadAction<User | null>) {
      state.user = user;
      if (user === null) {
        state.isOnboarding = true;
      }
    },
    safetyNoticeAcknowledged(state, { payload: safetyAckAt }: PayloadAction<number>) {
      state.safetyAckAt = safetyAckAt;
    },
    appleNameReceived(state, { payload: name }: PayloadAction<string>) {
      state.appleName = name;
    },
    onboardingCompleted(state) {
      state.isOnboarding = false;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(matchConfirmedCommand(setVisibilityEndpoint), (state, { payload }) => {
      if (state.user) {
        state.user.visibility = payload.input.visibility;
      }
    });
  },
});

export const {
  sessionStarted,
  sessionEnded,
  userReceived,
  safetyNoticeAcknowledged,
  appleNameReceived,
  onboardingCompleted,
} = sessionSlice.actions;

export function selectAccount({ session }: RootState): Account | null {
  return session.isSignedIn ? session.account : null;
}

export function selectUserId(state: RootState): string | null {
  return selectAccount(state)?.id ?? null;
}

export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectIsOnboarded({ session }: RootState): boolean {
  return session.isSignedIn && session.user !== null && !session.isOnboarding;
}

const selectPendingVisibilityInputs = createPendingInputsSelector(setVisibilityEndpoint);

/** Returns the visibility that the user chose and the server has not confirmed, if any. */
export function selectPendingVisibility(state: RootState): Visibility | null {
  return selectPendingVisibilityInputs(state).at(-1)?.visibility ?? null;
}
