import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { MINUTE_MS } from '../domain/dates';
import { changeLockDeferralCount, requestLock } from '../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../shared/redux/store';

const CHECK_INTERVAL_MS = 5000;

/** Locks the app after `timeoutMinutes` without activity. Returns the function that records some. */
export function useAutoLock(timeoutMinutes: number): () => void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isLockDue = useAppSelector(state => state.session.isLockDue);
  const lastActivityMs = useRef(0);
  const recordActivity = useCallback(() => {
    lastActivityMs.current = clock.now();
  }, [clock]);

  useEffect(() => {
    if (isLockDue) {
      return undefined;
    }
    recordActivity();
    function lockWhenIdle(): void {
      // The absolute value also locks when the clock was set back.
      if (Math.abs(clock.now() - lastActivityMs.current) >= timeoutMinutes * MINUTE_MS) {
        dispatch(requestLock());
      }
    }
    const timer = setInterval(lockWhenIdle, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', lockWhenIdle);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, dispatch, isLockDue, recordActivity, timeoutMinutes]);

  return recordActivity;
}

/** While `isActive`, a lock that falls due waits; the PIN is then needed as soon as it ends. */
export function useLockDeferral(isActive: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    dispatch(changeLockDeferralCount(1));
    return () => {
      dispatch(changeLockDeferralCount(-1));
    };
  }, [dispatch, isActive]);
}
