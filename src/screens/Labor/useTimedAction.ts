import { useBaseServices } from '../../contexts/ServicesContext';
import { toInstant, type Instant } from '../../domain/dates';
import { useAction, type Action } from '../../hooks/useAction';

/** An action that receives the time of the tap, however long a confirmation then takes. */
export function useTimedAction<Arguments extends unknown[]>(
  work: (now: Instant, ...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { clock } = useBaseServices();
  return useAction((...parameters: Arguments) => work(toInstant(clock.now()), ...parameters));
}
