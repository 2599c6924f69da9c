import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { KeepAwake } from '../services/platform/keepAwakeServices';

const holderCounts = new WeakMap<KeepAwake, number>();

function changeHolderCount(keepAwake: KeepAwake, change: 1 | -1): void {
  const holderCount = (holderCounts.get(keepAwake) ?? 0) + change;
  holderCounts.set(keepAwake, holderCount);
  keepAwake.setEnabled(holderCount > 0);
}

/** Keeps the display on for as long as any caller is active. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    changeHolderCount(keepAwake, 1);
    return () => changeHolderCount(keepAwake, -1);
  }, [isActive, keepAwake]);
}
