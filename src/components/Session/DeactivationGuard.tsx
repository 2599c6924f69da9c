import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecords } from '../../queries/records';
import { getWorkspaceId, removeProfiles, type Profile } from '../../services/session/profiles';
import { setProfiles } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';

/** Removes the token and PIN of deactivated staff from this device. Their outbox items stay. */
export function DeactivationGuard(): null {
  const { secureStorage, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const { profile: activeProfile } = useWorkspace();
  const profiles = useAppSelector(state => state.session.profiles);
  const isRefused = useAppSelector(state => state.sync.errorCode === 'user_deactivated');
  const deactivatedUsers = useRecords('users', { statuses: ['deactivated'] }).data;

  useEffect(() => {
    // The active user's local record can predate her reactivation, so only the server decides.
    const isDeactivated = (profile: Profile): boolean =>
      profile.id === activeProfile.id
        ? isRefused
        : getWorkspaceId(profile) === getWorkspaceId(activeProfile) &&
          (deactivatedUsers ?? []).some(user => user.id === profile.userId);
    if (profiles?.some(isDeactivated)) {
      removeProfiles(secureStorage, isDeactivated)
        .then(remaining => dispatch(setProfiles(remaining)))
        .catch(crashReporter.report);
    }
  }, [
    activeProfile,
    crashReporter,
    deactivatedUsers,
    dispatch,
    isRefused,
    profiles,
    secureStorage,
  ]);
  return null;
}
