import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useLastSyncAt } from '../../../queries/sync';
import { useAppSelector } from '../../../shared/redux/store';
import { selectIsOffline } from '../../../shared/redux/syncSlice';

/** While sync cannot run: the warning that totals and timers lack other devices' entries. */
export function useOfflineCaveat(): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastSyncAt = useLastSyncAt();
  const isSyncStopped = useAppSelector(
    state => selectIsOffline(state) || state.sync.errorCode !== null,
  );
  return isSyncStopped && lastSyncAt
    ? t('labor.offlineCaveat', { time: formatter.formatDateTime(lastSyncAt) })
    : null;
}

export function OfflineCaveat(): ReactElement | null {
  const caveat = useOfflineCaveat();
  return caveat === null ? null : (
    <Row gap="sm">
      <Icon icon={CloudOff} color="warning" size={16} />
      <Text variant="caption" color="warning">
        {caveat}
      </Text>
    </Row>
  );
}
