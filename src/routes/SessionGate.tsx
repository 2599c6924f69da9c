import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Coverable } from '../components/common/Coverable';
import { QueryState } from '../components/common/States';
import { AlertProvider } from '../contexts/AlertContext';
import { useServices } from '../contexts/ServicesContext';
import { SignInFlow } from '../screens/SignIn/SignInFlow';
import { UnlockScreen } from '../screens/SignIn/UnlockScreen';
import { loadKiosk } from '../services/session/kiosk';
import { loadProfiles } from '../services/session/profiles';
import { restoreSession, selectIsLocked } from '../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../shared/redux/store';
import { WorkspaceRoot } from './WorkspaceRoot';

/** Chooses between sign-in, the lock screen and the workspace. */
export function SessionGate(): ReactElement {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { profiles, activeProfile, signInRequest } = useAppSelector(state => state.session);
  const isCovered = useAppSelector(selectIsLocked) || signInRequest !== null;
  const loading = useQuery({
    queryKey: ['profiles'],
    async queryFn() {
      const stored = await loadProfiles(services.secureStorage);
      const storedKiosk = await loadKiosk(services, stored);
      return dispatch(restoreSession({ profiles: stored, storedKiosk }));
    },
    staleTime: Infinity,
  });
  useEffect(() => {
    Keyboard.dismiss();
  }, [isCovered]);

  if (!profiles) {
    return <QueryState query={loading}>{() => null}</QueryState>;
  }
  return (
    <>
      {/* The workspace stays mounted while covered, so unlocking returns to the same screen. */}
      {activeProfile && (
        <Coverable isCovered={isCovered}>
          <WorkspaceRoot
            key={`${activeProfile.id}:${activeProfile.signedInAt}`}
            profile={activeProfile}
          />
        </Coverable>
      )}
      {isCovered && (
        <AlertProvider>
          {signInRequest || profiles.length === 0 ? (
            <SignInFlow />
          ) : (
            <UnlockScreen profiles={profiles} />
          )}
        </AlertProvider>
      )}
    </>
  );
}
