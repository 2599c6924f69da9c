import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { Balance } from '../../../domain/billing/ledger';
import { PAYMENT_FIELDS } from '../../../domain/collections/billing/ledger';
import { getFullName } from '../../../domain/names';
import type { Client } from '../../../domain/records';
import { useNow } from '../../../hooks/useNow';

interface Props {
  client: Client;
  balance: Balance;
  onClose(): void;
}

/** Posts a payment, refund, write-off or transfer. */
export function PaymentSheet({ client, balance, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <RecordFormSheet
      collection="payments"
      defaults={{ clientId: client.id, kind: 'payment', party: 'client', at: now }}
      title={t('billing.payment.title')}
      subtitle={getFullName(client)}
      saveLabel={t('billing.payment.post')}
      sections={[{ fields: PAYMENT_FIELDS }]}
      getHints={values => {
        const party = values.party === 'insurer' ? 'insurer' : 'client';
        return {
          amountCents: t('billing.payment.balanceHint', {
            amount: formatter.formatMoney(balance[party]),
          }),
          party: values.kind === 'transfer' ? t(`billing.entries.transfer.${party}`) : undefined,
        };
      }}
      autoFocus
      onClose={onClose}
    />
  );
}
