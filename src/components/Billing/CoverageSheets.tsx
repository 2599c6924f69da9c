import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findPayer } from '../../domain/billing/charges';
import { getCoverageId, type BillingAccount } from '../../domain/billing/types';
import { COVERAGES } from '../../domain/collections/billing/ledger';
import { CLIENTS } from '../../domain/collections/clients';
import type { Field } from '../../domain/fields/definition';
import { getFullName } from '../../domain/names';
import { normalizeText } from '../../domain/search';
import { OptionGroup } from '../common/OptionGroup';
import { RecordFormSheet } from '../Record/RecordFormSheet';

const MAX_PAYER_SUGGESTIONS = 8;

export const PAYMENT_METHOD_FIELDS = CLIENTS.fields
  .filter(({ path }) => ['payer', 'insurerName', 'memberId'].includes(path))
  .map((field): Field => ({ ...field, width: field.path === 'payer' ? 'full' : field.width }));

const INSURER_SECTION = { fields: PAYMENT_METHOD_FIELDS.filter(({ path }) => path !== 'memberId') };
const MEMBER_SECTION = { fields: PAYMENT_METHOD_FIELDS.filter(({ path }) => path === 'memberId') };

interface Props {
  account: BillingAccount;
  onClose(): void;
}

export function PaymentMethodSheet({ account, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { client } = account.chart;
  const { payers } = account.setup;
  return (
    <RecordFormSheet
      collection="clients"
      recordId={client.id}
      draftScope="paymentMethod"
      title={t('billing.financial.payment')}
      subtitle={getFullName(client)}
      sections={[INSURER_SECTION, MEMBER_SECTION]}
      renderSectionFooter={(section, values, form) => {
        const insurerName = String(values.insurerName ?? '');
        const selected = findPayer(payers, { insurerName });
        const matches = payers.filter(
          payer => selected || normalizeText(payer.name).includes(normalizeText(insurerName)),
        );
        return (
          section === INSURER_SECTION &&
          matches.length > 0 && (
            <OptionGroup
              label={t('billing.settings.payers')}
              options={matches
                .slice(0, MAX_PAYER_SUGGESTIONS)
                .map(({ name }) => ({ value: name, label: name }))}
              selectedValues={selected ? [selected.name] : []}
              onToggle={name => form.setValues({ insurerName: name, payer: 'insurance' })}
            />
          )
        );
      }}
      onClose={onClose}
    />
  );
}

export function PolicySheet({ account, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { client } = account.chart;
  return (
    <RecordFormSheet
      collection="coverages"
      recordId={getCoverageId(client.id)}
      defaults={{ clientId: client.id, relationship: 'self' }}
      title={t('billing.coverage.name')}
      subtitle={getFullName(client)}
      sections={[{ fields: COVERAGES.fields }]}
      getHints={() => ({ 'address.street': t('billing.coverage.addressHint') })}
      onClose={onClose}
    />
  );
}
