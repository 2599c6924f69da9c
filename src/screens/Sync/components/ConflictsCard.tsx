import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryView } from '../../../components/Audit/AuditEntryView';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { AuditEvent } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { dismissConflicts } from '../../../services/database/audit';
import { OpenRecordButton } from './OpenRecordButton';

export function ConflictsCard({ conflicts }: { conflicts: AuditEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const dismissal = useAction((events: AuditEvent[]) =>
    database.transact(transaction =>
      dismissConflicts(
        transaction,
        events.map(event => event.id),
      ),
    ),
  );
  return (
    <Card
      title={t('sync.conflicts')}
      gap="xs"
      action={
        conflicts.length > 1 && (
          <Button
            label={t('sync.dismissAll')}
            variant="text"
            onPress={() => dismissal.run(conflicts)}
          />
        )
      }
    >
      <Text variant="label" color="textSecondary">
        {t('sync.conflictsExplanation')}
      </Text>
      <DividedList>
        {conflicts.map(event => (
          <Column key={event.id} paddingY="md">
            <AuditEntryView entry={event} showsClient>
              <Row gap="sm" paddingY="xs" wrap>
                <OpenRecordButton
                  label={t('sync.openRecord')}
                  collection={event.recordType}
                  recordId={event.recordId}
                  clientId={event.clientId}
                />
                <Button
                  label={t('sync.dismiss')}
                  variant="text"
                  onPress={() => dismissal.run([event])}
                />
              </Row>
            </AuditEntryView>
          </Column>
        ))}
      </DividedList>
    </Card>
  );
}
