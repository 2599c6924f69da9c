import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Kiosk, StoredKiosk } from '../../services/session/kiosk';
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
  /** While set, a lock that falls due pauses the kiosk instead of showing the lock screen. */
  kiosk: Kiosk | null;
  /** The client whose record opens after the kiosk ends. */
  returnClientId: string | null;
}

const initialState: SessionState = {
  profiles: null,
  activeProfile: null,
  isLockDue: true,
  lockDeferralCount: 0,
  signInRequest: null,
  kiosk: null,
  returnClientId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setProfiles(state, { payload: profiles }: PayloadAction<Profile[]>) {
      state.profiles = profiles;
      if (!profiles.some(profile => profile.id === state.activeProfile?.id)) {
        state.activeProfile = null;
        state.kiosk = null;
      }
    },
    restoreSession(
      state,
      { payload }: PayloadAction<{ profiles: Profile[]; storedKiosk: StoredKiosk | null }>,
    ) {
      const { profiles, storedKiosk } = payload;
      const profile = profiles.find(({ id }) => id === storedKiosk?.kiosk.profileId);
      state.profiles = profiles;
      if (storedKiosk && profile) {
        state.activeProfile = profile;
        state.kiosk = storedKiosk.kiosk;
        state.isLockDue = storedKiosk.isPaused;
      }
    },
    startKiosk(state, { payload: kiosk }: PayloadAction<Kiosk>) {
      state.kiosk = kiosk;
      state.isLockDue = false;
    },
    resumeKiosk(state) {
      state.isLockDue = false;
    },
    endKiosk(state, { payload: { isUnlocked } }: PayloadAction<{ isUnlocked: boolean }>) {
      state.returnClientId = isUnlocked ? (state.kiosk?.clientId ?? null) : null;
      state.kiosk = null;
      state.isLockDue = !isUnlocked;
    },
    clearReturnClient(state) {
      state.returnClientId = null;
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
      !state.activeProfile || (state.isLockDue && state.lockDeferralCount === 0 && !state.kiosk),
  },
});

export const {
  setProfiles,
  restoreSession,
  startKiosk,
  resumeKiosk,
  endKiosk,
  clearReturnClient,
  unlockProfile,
  requestLock,
  changeLockDeferralCount,
  setSignInRequest,
} = sessionSlice.actions;
export const { selectIsLocked } = sessionSlice.selectors;
