import { useWorkspace } from '../contexts/WorkspaceContext';
import { writeLocalState } from '../services/database/localState';
import { useLocalState } from './records';

const ON_CALL_KEY = 'isOnCall';

/** The switch belongs to the device, so it stays on when another user unlocks it. */
export function useOnCall(): { isOnCall: boolean; setOnCall(isOnCall: boolean): Promise<void> } {
  const { database } = useWorkspace();
  return {
    isOnCall: useLocalState<boolean>(ON_CALL_KEY).data ?? false,
    setOnCall: isOnCall =>
      database.transact(transaction => writeLocalState(transaction, ON_CALL_KEY, isOnCall)),
  };
}
