import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../services/session/profiles';

interface SessionState {
  /** Null until the keychain has been read. */
  profiles: Profile[] | null;
  /** The profile whose workspace is open. It stays open, and syncs, behind the lock screen. */
  activeProfile: Profile | null;
  isLockDue: boolean;
  /** Screens, such as the labor flow, that postpone the lock until they close. */
  lockDeferralCount: number;
  /** Shows the password form, to add a user, reset a PIN or renew a session. */
  signInRequest: { email?: string } | null;
}

const initialState: SessionState = {
  profiles: null,
  activeProfile: null,
  isLockDue: true,
  lockDeferralCount: 0,
  signInRequest: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setProfiles(state, { payload: profiles }: PayloadAction<Profile[]>) {
      state.profiles = profiles;
      if (!profiles.some(profile => profile.id === state.activeProfile?.id)) {
        state.activeProfile = null;
      }
    },
    unlockProfile(state, { payload: profile }: PayloadAction<Profile>) {
      const active = state.activeProfile;
      if (active?.id !== profile.id || active.signedInAt !== profile.signedInAt) {
        state.activeProfile = profile;
      }
      state.isLockDue = false;
      state.signInRequest = null;
    },
    requestLock(state) {
      state.isLockDue = true;
    },
    changeLockDeferralCount(state, { payload: change }: PayloadAction<1 | -1>) {
      state.lockDeferralCount += change;
    },
    setSignInRequest(state, { payload }: PayloadAction<SessionState['signInRequest']>) {
      state.signInRequest = payload;
    },
  },
  selectors: {
    selectIsLocked: state =>
      !state.activeProfile || (state.isLockDue && state.lockDeferralCount === 0),
  },
});

export const {
  setProfiles,
  unlockProfile,
  requestLock,
  changeLockDeferralCount,
  setSignInRequest,
} = sessionSlice.actions;
export const { selectIsLocked } = sessionSlice.selectors;
