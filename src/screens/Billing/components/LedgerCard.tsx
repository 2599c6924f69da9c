import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../../components/Billing/AmountRow';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { useShareFile } from '../../../components/Files/useShareFile';
import { SyncStateChip } from '../../../components/Record/RecordStatus';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { LedgerEntry } from '../../../domain/billing/ledger';
import { getFullName } from '../../../domain/names';
import type { Client } from '../../../domain/records';
import { useAction } from '../../../hooks/useAction';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { buildCsvFile, formatCsvRows } from '../../../services/export/csv';
import { joinParts } from '../../../services/formatting/formatter';
import {
  buildLedgerRows,
  describeEntry,
  describePaymentDetails,
  describeProcedure,
} from '../../../services/formatting/ledger';
import { PaymentDetailSheet } from './PaymentDetailSheet';

const INITIAL_ROW_COUNT = 25;

interface Props {
  client: Client;
  /** Oldest first. */
  entries: readonly LedgerEntry[];
}

export function LedgerCard({ client, entries }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const shareFile = useShareFile();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [paymentId, setPaymentId] = useState<string>();
  const clientId = client.id;
  const payment = entries.find(entry => entry.id === paymentId)?.payment;
  const title = t('billing.ledger.title');

  const exporting = useAction(() =>
    shareFile(
      buildCsvFile(`${title} - ${getFullName(client)}`, [
        formatCsvRows(buildLedgerRows(formatter, entries)),
      ]),
      { action: 'export', clientId, subject: title },
    ),
  );

  function renderEntry(entry: LedgerEntry): ReactElement {
    const record = entry.charge ?? entry.payment;
    const netCents = entry.change.client + entry.change.insurer;
    const isTransfer = entry.payment?.kind === 'transfer';
    const details = entry.charge
      ? joinParts(
          describeProcedure(entry.charge),
          t(`billing.billedTo.${record.party ?? 'client'}`),
        )
      : describePaymentDetails(formatter, entry.payment);
    return (
      <AmountRow
        key={entry.id}
        title={describeEntry(formatter, entry)}
        subtitle={joinParts(formatter.formatDate(entry.date), details)}
        cents={isTransfer ? record.amountCents : netCents}
        color={isTransfer ? 'textSecondary' : netCents < 0 ? 'success' : 'text'}
        isVoided={entry.isVoided}
        status={
          entry.isVoided ? (
            <Chip label={t('billing.columns.voided')} tone="danger" />
          ) : (
            <SyncStateChip syncState={record.syncState} />
          )
        }
        onPress={() =>
          entry.charge
            ? navigation.navigate(ROUTES.charge, { clientId, chargeId: entry.id })
            : setPaymentId(entry.id)
        }
      />
    );
  }

  if (entries.length === 0) {
    return (
      <Card title={title}>
        <Text color="textSecondary">{t('billing.ledger.empty')}</Text>
      </Card>
    );
  }
  const actions = (
    <Row wrap style={styles.actions}>
      {(['statement', 'superbill'] as const).map(kind => (
        <Button
          key={kind}
          label={t(`billing.documents.${kind}`)}
          variant="text"
          onPress={() => navigation.navigate(ROUTES.billingDocument, { clientId, kind })}
        />
      ))}
      <Button
        label={t('billing.ledger.export')}
        accessibilityLabel={t('billing.ledger.exportLabel')}
        variant="text"
        onPress={exporting.run}
      />
    </Row>
  );
  return (
    <Card title={title} gap="none" action={actions}>
      <DividedList>{entries.slice(-rowCount).reverse().map(renderEntry)}</DividedList>
      {entries.length > rowCount && (
        <Button
          label={t('billing.ledger.showEarlier')}
          variant="text"
          onPress={() => setRowCount(rowCount * 4)}
        />
      )}
      {payment && <PaymentDetailSheet payment={payment} onClose={() => setPaymentId(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexShrink: 1 } });
