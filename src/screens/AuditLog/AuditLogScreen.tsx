import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuditEntryView } from '../../components/Audit/AuditEntryView';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { BoundedColumn, Column } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { PAGE_SIZE, PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { EmptyState, QueryState } from '../../components/common/States';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { addDays, findInstants, type CalendarDate, type Instant } from '../../domain/dates';
import { useAuditLog } from '../../queries/audit';
import type { AuditFilter } from '../../services/database/auditLog';
import { describeAuditAction, getAuditSubjectId } from '../../services/formatting/audit';
import { joinParts } from '../../services/formatting/formatter';
import { SIZE } from '../../styles/theme';
import { AuditExportButton } from './components/AuditExportButton';
import { AuditFilterBar } from './components/AuditFilterBar';
import type { AuditCriteria } from './components/AuditFilterSheet';

function getDayStart(date: CalendarDate, timezone: string): Instant {
  // Some zones skip midnight when daylight saving starts.
  return findInstants(date, '00:00', timezone)[0] ?? findInstants(date, '01:00', timezone)[0];
}

function buildFilter(criteria: AuditCriteria, timezone: string): AuditFilter {
  return {
    clientId: criteria.clientId ?? undefined,
    userId: criteria.userId ?? undefined,
    deviceId: criteria.deviceId ?? undefined,
    from: criteria.from ? getDayStart(criteria.from, timezone) : undefined,
    until: criteria.to ? getDayStart(addDays(criteria.to, 1), timezone) : undefined,
  };
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useRegionalSettings();
  const [criteria, setCriteria] = useState<AuditCriteria>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = buildFilter(criteria, timezone);
  const query = useAuditLog(filter, limit);

  function changeCriteria(newCriteria: AuditCriteria): void {
    setCriteria(newCriteria);
    setLimit(PAGE_SIZE);
  }

  const empty = (
    <EmptyState icon={ScrollText} title={t('auditLog.emptyTitle')} message={t('auditLog.empty')}>
      <Button label={t('auditLog.clear')} variant="secondary" onPress={() => changeCriteria({})} />
    </EmptyState>
  );
  return (
    <Screen
      header={<StackHeader title={t('auditLog.title')} />}
      footer={<AuditExportButton filter={filter} isDisabled={!query.data?.entries.length} />}
    >
      <BoundedColumn $maxWidth={SIZE.formWidth} style={styles.list}>
        <QueryState query={query}>
          {({ entries, names, isPartial }) => (
            <PagedList
              items={entries}
              getKey={entry => entry.id}
              limit={limit}
              onLimitChange={setLimit}
              header={
                <Column gap="sm" paddingX="md" paddingY="sm">
                  <AuditFilterBar criteria={criteria} onChange={changeCriteria} />
                  {isPartial && <Notice tone="warning" message={t('auditLog.partial')} />}
                </Column>
              }
              renderItem={entry => (
                <Card paddingY="md">
                  <AuditEntryView
                    entry={entry}
                    title={joinParts(
                      describeAuditAction(t, entry),
                      names.get(getAuditSubjectId(entry) ?? ''),
                    )}
                  />
                </Card>
              )}
              empty={empty}
            />
          )}
        </QueryState>
      </BoundedColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
