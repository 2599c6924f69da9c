import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { MINUTE_MS } from '../../domain/dates';
import { describeErrorCode } from '../../services/formatting/errors';
import { setSignInRequest } from '../../shared/redux/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../shared/redux/store';
import { selectIsOffline } from '../../shared/redux/syncSlice';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** A quiet strip under the header while sync cannot run or the device's clock is wrong. */
export function SyncStrip(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { email } = useWorkspace().profile;
  const isOffline = useAppSelector(selectIsOffline);
  const errorCode = useAppSelector(state => state.sync.errorCode);
  const hasClockSkew = useAppSelector(
    state => Math.abs(state.sync.clockSkewMs) > MAX_CLOCK_SKEW_MS,
  );

  if (isOffline) {
    return <Notice isStrip tone="warning" icon={CloudOff} message={t('sync.offlineStrip')} />;
  }
  if (errorCode === 'unauthenticated') {
    const action = (
      <Button
        label={t('signIn.action')}
        variant="text"
        onPress={() => dispatch(setSignInRequest({ email }))}
      />
    );
    return <Notice isStrip tone="warning" message={t('sync.signInNeeded')} action={action} />;
  }
  if (errorCode) {
    return (
      <Notice
        isStrip
        tone="warning"
        message={t('sync.pausedStrip', { cause: describeErrorCode(t, errorCode) })}
      />
    );
  }
  return hasClockSkew ? (
    <Notice isStrip tone="warning" icon={Clock} message={t('sync.clockSkew')} />
  ) : null;
}
