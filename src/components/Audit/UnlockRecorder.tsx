import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { buildAccessEvent } from '../../domain/accessEvents';
import { readLocalState, writeLocalState } from '../../services/database/localState';
import type { Workspace } from '../../services/session/workspace';
import { selectIsLocked } from '../../shared/redux/sessionSlice';
import { useAppSelector } from '../../shared/redux/store';

/** A profile's first opening is its password sign-in, which the server has already audited. */
async function recordUnlock({ database, profile, write }: Workspace): Promise<void> {
  const key = `openedSignIn.${profile.id}`;
  if ((await readLocalState<number>(database, key)) === profile.signedInAt) {
    await write([buildAccessEvent({ action: 'unlock' })]);
  } else {
    await database.transact(transaction => writeLocalState(transaction, key, profile.signedInAt));
  }
}

/** Queues an audit event for each PIN unlock. */
export function UnlockRecorder(): null {
  const workspace = useWorkspace();
  const { crashReporter } = useServices();
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => {
    if (!isLocked) {
      recordUnlock(workspace).catch(crashReporter.report);
    }
  }, [crashReporter, isLocked, workspace]);
  return null;
}
