import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryView } from '../../components/Audit/AuditEntryView';
import { Card } from '../../components/common/Card';
import { PAGE_SIZE, PagedList } from '../../components/common/PagedList';
import { EmptyState, QueryState } from '../../components/common/States';
import type { Chart } from '../../domain/chart';
import { useClientAudit } from '../../queries/audit';

export function AuditTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryState query={useClientAudit(chart.client.id, limit)}>
      {entries => (
        <PagedList
          items={entries}
          getKey={entry => entry.id}
          limit={limit}
          onLimitChange={setLimit}
          renderItem={entry => (
            <Card>
              <AuditEntryView entry={entry} />
            </Card>
          )}
          empty={
            <EmptyState
              icon={ScrollText}
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          }
        />
      )}
    </QueryState>
  );
}
