import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { getWorkspaceId, removeProfiles, type Profile } from '../services/session/profiles';
import { openWorkspace, type Workspace } from '../services/session/workspace';
import { INITIAL_SYNC_STATUS } from '../services/sync/SyncScheduler';
import { TaskQueue } from '../services/TaskQueue';
import { setProfiles } from '../shared/redux/sessionSlice';
import { useAppDispatch } from '../shared/redux/store';
import { setSyncStatus } from '../shared/redux/syncSlice';

/** Two profiles can share a database file, so one workspace closes before the next opens. */
const lifecycleQueue = new TaskQueue();

interface OpenState {
  workspace?: Workspace;
  error?: unknown;
}

/** Opens the profile's workspace and keeps it syncing until the component unmounts. */
export function useOpenWorkspace(profile: Profile): OpenState & { retry(): void } {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<OpenState>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = lifecycleQueue
      .run(() => openWorkspace(services, profile))
      .then(
        (workspace): OpenState => ({ workspace }),
        (error): OpenState => ({ error }),
      );
    opening.then(setState);
    return () => {
      lifecycleQueue
        .run(async () => (await opening).workspace?.close())
        .catch(services.crashReporter.report);
    };
  }, [services, profile, attemptCount]);

  const { workspace } = state;
  useEffect(() => {
    if (!workspace) {
      return undefined;
    }
    async function eraseRevokedDevice({ erase }: Workspace): Promise<void> {
      await erase();
      const isSamePractice = (other: Profile): boolean =>
        getWorkspaceId(other) === getWorkspaceId(profile);
      dispatch(setProfiles(await removeProfiles(services.secureStorage, isSamePractice)));
    }

    dispatch(setSyncStatus(INITIAL_SYNC_STATUS));
    const unsubscribe = workspace.scheduler.statusChanges.subscribe(status => {
      dispatch(setSyncStatus(status));
      if (status.errorCode === 'device_revoked') {
        eraseRevokedDevice(workspace).catch(services.crashReporter.report);
      }
    });
    const foreground = AppState.addEventListener(
      'change',
      appState => appState === 'active' && workspace.scheduler.requestSync(),
    );
    workspace.scheduler.start();
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [dispatch, profile, services, workspace]);

  return { ...state, retry: () => setAttemptCount(attemptCount + 1) };
}
