import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useBaseServices } from '../../../contexts/ServicesContext';
import type { Charge, Payment } from '../../../domain/billing/types';
import { VOID_FIELDS } from '../../../domain/collections/billing/ledger';
import { toInstant } from '../../../domain/dates';
import { joinParts } from '../../../services/formatting/formatter';

interface Props {
  collection: 'charges' | 'payments';
  record: Charge | Payment;
  name: string;
  onVoided?(): void;
  onClose(): void;
}

export function VoidSheet({ collection, record, name, onVoided, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useBaseServices();
  return (
    <RecordFormSheet
      collection={collection}
      recordId={record.id}
      draftScope="void"
      title={t('billing.void.title')}
      subtitle={joinParts(name, formatter.formatMoney(record.amountCents))}
      saveLabel={t('billing.void.confirm')}
      sections={[{ fields: VOID_FIELDS.filter(field => field.path === 'voidReason') }]}
      getHints={() => ({ voidReason: t('billing.void.hint') })}
      deriveValues={() => ({ voidedAt: toInstant(clock.now()) })}
      autoFocus
      onSaved={onVoided}
      onClose={onClose}
    />
  );
}
