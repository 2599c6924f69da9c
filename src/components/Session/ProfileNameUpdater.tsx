import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useMembership } from '../../queries/practice';
import { renameProfile } from '../../services/session/profiles';
import { setProfiles } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';

/** Keeps the names on the lock screen current, which cannot read the database. */
export function ProfileNameUpdater(): null {
  const { secureStorage, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const profileId = useWorkspace().profile.id;
  const { practice, user } = useMembership();
  const isOutdated = useAppSelector(({ session }) =>
    session.profiles?.some(
      ({ id, practiceName, userName }) =>
        id === profileId && (practiceName !== practice.name || userName !== user.name),
    ),
  );
  useEffect(() => {
    if (isOutdated) {
      renameProfile(secureStorage, profileId, { practiceName: practice.name, userName: user.name })
        .then(profiles => dispatch(setProfiles(profiles)))
        .catch(crashReporter.report);
    }
  }, [crashReporter, dispatch, isOutdated, practice.name, profileId, secureStorage, user.name]);
  return null;
}
