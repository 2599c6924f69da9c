import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditEntryView } from '../../../components/Audit/AuditEntryView';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { canReadCollection, findCollection, findField } from '../../../domain/collections/registry';
import { useAction } from '../../../hooks/useAction';
import { useRoles } from '../../../queries/practice';
import { convertItemToEntry } from '../../../services/database/audit';
import { readOutboxItems, type OutboxItem } from '../../../services/database/outbox';
import {
  discardItems,
  findDependentItems,
  retryItems,
} from '../../../services/database/outboxResults';
import { redactAuditEntry } from '../../../services/formatting/audit';
import { describeErrorCode } from '../../../services/formatting/errors';
import { OpenRecordButton } from './OpenRecordButton';

interface Props {
  items: OutboxItem[];
  totalCount: number;
}

export function PendingItemsCard({ items, totalCount }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('sync.pending')} gap="none">
      <DividedList>
        {items.map(item => (
          <OutboxItemView key={item.id} item={item} />
        ))}
      </DividedList>
      <RemainingCount count={totalCount - items.length} />
    </Card>
  );
}

export function FailedItemsCard({ items, totalCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const retryAll = useAction(() =>
    database.transact(async transaction =>
      retryItems(transaction, await readOutboxItems(transaction, "state = 'failed'")),
    ),
  );
  return (
    <Card
      title={t('sync.failed')}
      gap="none"
      action={
        items.length > 1 && (
          <Button label={t('sync.retryAll')} variant="text" onPress={retryAll.run} />
        )
      }
    >
      <DividedList>
        {items.map(item => (
          <FailedItem key={item.id} item={item} />
        ))}
      </DividedList>
      <RemainingCount count={totalCount - items.length} />
    </Card>
  );
}

export function RemainingCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  return count > 0 ? (
    <Text color="textSecondary">{t('sync.remaining', { total: count })}</Text>
  ) : null;
}

function OutboxItemView({
  item,
  children,
}: {
  item: OutboxItem;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { profile } = useWorkspace();
  const roles = useRoles();
  return (
    <Column paddingY="md">
      <AuditEntryView
        entry={redactAuditEntry(convertItemToEntry(item, profile.deviceId), roles)}
        title={item.labelKey ? t(item.labelKey) : undefined}
        showsChanges={item.state === 'failed'}
        showsClient
      >
        {children}
      </AuditEntryView>
    </Column>
  );
}

function FailedItem({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const { database } = useWorkspace();
  const retry = useAction(() => database.transact(transaction => retryItems(transaction, [item])));
  const discard = useAction(async () => {
    const dependents = await database.transact(transaction =>
      findDependentItems(transaction, item),
    );
    const names = dependents.map(({ labelKey, collection }) =>
      t(labelKey ?? findCollection(collection)?.labelKey ?? 'record.name'),
    );
    const isConfirmed = await showAlert({
      title: t('sync.discardTitle'),
      message: [
        t('sync.discardMessage'),
        ...(names.length > 0 ? [t('sync.alsoDiscards'), ...names] : []),
      ].join('\n'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.transact(transaction => discardItems(transaction, [item, ...dependents]));
    }
  });
  const isReadable = canReadCollection(item.collection, useRoles());
  const field = isReadable ? findField(item.collection, item.errorField ?? '') : undefined;
  const cause = describeErrorCode(t, item.errorCode ?? 'unknown');
  return (
    <OutboxItemView item={item}>
      <Notice
        tone="danger"
        message={
          field ? t('format.labelledValue', { label: t(field.labelKey), value: cause }) : cause
        }
      />
      <Row gap="sm" wrap>
        <Button label={t('common.retry')} onPress={retry.run} />
        <OpenRecordButton
          label={t('common.edit')}
          collection={item.collection}
          recordId={item.recordId}
          clientId={item.clientId}
        />
        <Button label={t('common.discard')} variant="dangerText" onPress={discard.run} />
      </Row>
    </OutboxItemView>
  );
}
