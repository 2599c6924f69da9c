import { useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useLockDeferral } from '../../hooks/useAutoLock';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { LABOR_ROUTES } from '../../routes/params/labor';

const BIRTH_ROUTE_NAMES: readonly string[] = Object.values(LABOR_ROUTES);

/**
 * Keeps the display on and defers the lock while care is ongoing and the calling screen, or a
 * birth screen above it, is in front.
 */
export function useBirthSession(isCareOngoing: boolean): void {
  const { key } = useRoute();
  const isInFront = useNavigationState(({ routes }) => {
    const index = routes.findIndex(route => route.key === key);
    return index >= 0 && routes.slice(index).every(route => BIRTH_ROUTE_NAMES.includes(route.name));
  });
  // An entry that syncs behind the lock screen must not lift the lock.
  const isCovered = useContext(CoveredContext);
  const isActive = isCareOngoing && isInFront && !isCovered;

  useLockDeferral(isActive);
  useKeepAwake(isActive);
}
