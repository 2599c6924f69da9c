import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { LAB_CHECK_PATH, buildLabCheck } from '../../../domain/labs/commands';
import { useAction } from '../../../hooks/useAction';
import { usePractice } from '../../../queries/practice';
import { useRecord } from '../../../queries/records';
import { useQueuedCommands } from '../../../queries/sync';

/** Queues a fetch of the whole practice's results, and shows how the latest one went. */
export function CheckForResults(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { write } = useWorkspace();
  const check = useRecord('labChecks', usePractice().id).data;
  const isQueued = useQueuedCommands(LAB_CHECK_PATH).some(item => item.state === 'pending');
  const request = useAction(() => write([buildLabCheck()]));
  const isWaiting = isQueued || Boolean(check?.isRequested);

  function describeCheck(): string | null {
    if (isWaiting) {
      return t(isQueued ? 'labCheck.pending' : 'labCheck.running');
    }
    if (check?.failure) {
      return t([`gateway.failures.${check.failure}`, 'errors.unknown']);
    }
    return check?.checkedAt
      ? t('labCheck.finished', {
          count: check.reportCount ?? 0,
          time: formatter.formatDateTime(check.checkedAt),
        })
      : null;
  }

  const status = describeCheck();
  return (
    <Column basis={260} align="flex-start">
      <Button
        label={t('labCheck.action')}
        icon={RefreshCw}
        variant="text"
        isDisabled={isQueued}
        onPress={request.run}
      />
      {status !== null && (
        <Text
          role="status"
          variant="label"
          color={check?.failure && !isWaiting ? 'warning' : 'textSecondary'}
        >
          {status}
        </Text>
      )}
    </Column>
  );
}
