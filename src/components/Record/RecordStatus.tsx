import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../domain/records';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

export function SyncStateChip({ syncState }: { syncState: SyncState }): ReactElement | null {
  const { t } = useTranslation();
  if (syncState === 'synced' || syncState === 'unconfirmed') {
    return null;
  }
  return (
    <Chip label={t(`record.${syncState}`)} tone={syncState === 'pending' ? 'warning' : 'danger'} />
  );
}

interface Props {
  record: {
    syncState: SyncState;
    signedOff?: boolean | null;
    amendedPaths?: string[];
    isEnteredInError?: boolean;
  };
}

/** The one status of a signable record that matters most. */
export function RecordStatus({ record }: Props): ReactElement {
  const { t } = useTranslation();
  if (record.isEnteredInError) {
    return <Chip label={t('record.enteredInError')} tone="danger" />;
  }
  if (record.syncState !== 'synced' && record.syncState !== 'unconfirmed') {
    return <SyncStateChip syncState={record.syncState} />;
  }
  if (!record.signedOff) {
    return <Chip label={t('record.draft')} />;
  }
  return (
    <Row gap="xs">
      <Icon icon={Lock} color="textSecondary" size={14} />
      <Text variant="caption" color="textSecondary">
        {t(record.amendedPaths?.length ? 'record.amended' : 'record.signedOff')}
      </Text>
    </Row>
  );
}
