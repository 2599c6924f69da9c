import { useEffect, useId, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AlertDialog, type AlertOptions } from '../components/common/AlertDialog';
import { createRequiredContext } from './createRequiredContext';

interface Alerts {
  /** Resolves to whether the user confirmed. */
  showAlert(options: AlertOptions): Promise<boolean>;
  registerHost(hostId: string): () => void;
}

interface AlertState {
  current?: { options: AlertOptions; resolve(isConfirmed: boolean): void };
  topHostId?: string;
}

const [AlertsContext, useAlerts] = createRequiredContext<Alerts>('AlertProvider');
const [AlertStateContext, useAlertState] = createRequiredContext<AlertState>('AlertProvider');

export function useShowAlert(): Alerts['showAlert'] {
  return useAlerts().showAlert;
}

export function AlertProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<NonNullable<AlertState['current']>[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);
  const alerts = useMemo<Alerts>(
    () => ({
      showAlert: options =>
        new Promise(resolve => {
          Keyboard.dismiss();
          const entry = {
            options,
            resolve(isConfirmed: boolean) {
              setQueue(entries => entries.filter(other => other !== entry));
              resolve(isConfirmed);
            },
          };
          setQueue(entries => [...entries, entry]);
        }),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );
  const state = useMemo(() => ({ current: queue[0], topHostId: hostIds.at(-1) }), [queue, hostIds]);
  return (
    <AlertsContext value={alerts}>
      <AlertStateContext value={state}>
        {children}
        {state.topHostId === undefined && <CurrentAlert />}
      </AlertStateContext>
    </AlertsContext>
  );
}

function CurrentAlert(): ReactElement | null {
  const { current } = useAlertState();
  return current ? <AlertDialog {...current.options} onClose={current.resolve} /> : null;
}

/** Draws alerts inside the topmost sheet, because iOS presents one modal at a time. */
export function AlertHost(): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useAlerts();
  const { topHostId } = useAlertState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return topHostId === hostId ? <CurrentAlert /> : null;
}
