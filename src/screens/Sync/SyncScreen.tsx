import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { BandHeader } from '../../components/common/Headers';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { useSyncSummary } from '../../components/Shell/useSyncSummary';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useLastSyncAt, useSyncCounts, useSyncLists } from '../../queries/sync';
import { useAppSelector } from '../../shared/redux/store';
import { ConflictsCard } from './components/ConflictsCard';
import { FailedItemsCard, PendingItemsCard } from './components/OutboxCards';
import { UploadsCard } from './components/UploadsCard';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { scheduler } = useWorkspace();
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const { pendingCount, failedCount, conflictCount } = useSyncCounts();
  const lastSyncAt = useLastSyncAt();
  const { icon } = useSyncSummary();
  const lists = useSyncLists();
  const header = (
    <BandHeader
      title={t('sync.title')}
      subtitle={
        lastSyncAt ? t('sync.lastSync', { time: formatter.formatDateTime(lastSyncAt) }) : undefined
      }
      actions={
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          variant="onBand"
          isBusy={isSyncing}
          onPress={() => scheduler.requestSync()}
        />
      }
    >
      <StatisticsCard
        statistics={[
          { label: t('sync.pending'), value: pendingCount, color: 'primary' },
          {
            label: t('sync.failed'),
            value: failedCount,
            color: failedCount > 0 ? 'danger' : 'primary',
          },
          {
            label: t('sync.conflicts'),
            value: conflictCount,
            color: conflictCount > 0 ? 'warning' : 'primary',
          },
        ]}
      />
    </BandHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <SyncStrip />
        <QueryState query={lists}>
          {({ pendingItems, failedItems, conflicts, uploads, uploadCounts }) => (
            <>
              {failedItems.length > 0 && (
                <FailedItemsCard
                  items={failedItems}
                  totalCount={failedCount - uploadCounts.failed}
                />
              )}
              {conflicts.length > 0 && <ConflictsCard conflicts={conflicts} />}
              {uploads.length > 0 && (
                <UploadsCard
                  uploads={uploads}
                  totalCount={uploadCounts.pending + uploadCounts.failed}
                />
              )}
              {pendingItems.length > 0 && (
                <PendingItemsCard
                  items={pendingItems}
                  totalCount={pendingCount - uploadCounts.pending}
                />
              )}
              {failedItems.length + conflicts.length + pendingItems.length + uploads.length ===
                0 && (
                <EmptyState
                  icon={icon}
                  title={t('sync.emptyTitle')}
                  message={t('sync.emptyMessage')}
                />
              )}
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
