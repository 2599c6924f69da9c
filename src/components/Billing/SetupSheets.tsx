import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listPayerNames } from '../../domain/billing/charges';
import { splitName } from '../../domain/billing/claimContent';
import { getBillingProfileId, getBillingProviderId, type Payer } from '../../domain/billing/types';
import {
  BILLING_PROVIDERS,
  FEES,
  INTERCHANGE_FIELDS,
  PAYERS,
  PRACTICE_IDENTIFIER_FIELDS,
} from '../../domain/collections/billing/setup';
import type { FormSection } from '../../domain/fields/definition';
import type { PathValues } from '../../domain/paths';
import { usePractice } from '../../queries/practice';
import { RecordFormSheet } from '../Record/RecordFormSheet';

const OPTIONAL_FEE_PATHS = ['modifiers', 'revenueCode', 'effectiveFrom', 'effectiveTo'];
/** The care that a fee prices comes before the fields that most fees leave empty. */
const FEE_SECTIONS: FormSection[] = [
  { fields: FEES.fields.filter(({ path }) => !OPTIONAL_FEE_PATHS.includes(path)) },
  {
    titleKey: 'billing.fee.optional',
    fields: FEES.fields.filter(({ path }) => OPTIONAL_FEE_PATHS.includes(path)),
  },
];

interface Props {
  onClose(): void;
}

export function PracticeIdentifiersSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const practice = usePractice();
  return (
    <RecordFormSheet
      collection="billingProfiles"
      recordId={getBillingProfileId(practice.id)}
      defaults={{
        legalName: practice.name,
        phone: practice.onCallPhone,
        address: practice.address,
      }}
      draftScope="identifiers"
      title={t('billing.settings.practice')}
      sections={[{ fields: PRACTICE_IDENTIFIER_FIELDS }]}
      getHints={() => ({
        taxonomy: t('billing.profile.taxonomyHint'),
        facilityNpi: t('billing.profile.facilityNpiHint'),
        'address.postalCode': t('billing.profile.zipHint'),
      })}
      onClose={onClose}
    />
  );
}

export function InterchangeSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      collection="billingProfiles"
      recordId={getBillingProfileId(usePractice().id)}
      defaults={{}}
      draftScope="interchange"
      title={t('billing.settings.interchange')}
      subtitle={t('billing.settings.interchangeHelp')}
      sections={[{ fields: INTERCHANGE_FIELDS }]}
      getHints={() => ({ fileNamePattern: t('billing.profile.fileNameHint') })}
      onClose={onClose}
    />
  );
}

export function ProviderSheet({
  userId,
  name,
  defaultTaxonomy,
  onClose,
}: Props & { userId: string; name: string; defaultTaxonomy?: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      collection="billingProviders"
      recordId={getBillingProviderId(userId)}
      defaults={{ userId, taxonomy: defaultTaxonomy, ...splitName(name) }}
      title={t('billing.provider.name')}
      subtitle={name}
      sections={[{ fields: BILLING_PROVIDERS.fields }]}
      getHints={() => ({ taxonomy: t('billing.profile.taxonomyHint') })}
      onClose={onClose}
    />
  );
}

export function PayerSheet({
  payer,
  name,
  onClose,
}: Props & { payer?: Payer; name?: string | null }): ReactElement {
  const { t } = useTranslation();

  // Clients name their payer, so a renamed payer keeps its former name.
  function keepFormerName(values: PathValues): PathValues {
    const otherNames = String(values.otherNames ?? '');
    return payer && values.name !== payer.name
      ? { otherNames: [...new Set(listPayerNames({ name: payer.name, otherNames }))].join('\n') }
      : {};
  }

  return (
    <RecordFormSheet
      collection="payers"
      recordId={payer?.id}
      defaults={payer ? undefined : { name, planType: 'commercial' }}
      draftScope={name ?? undefined}
      title={t(payer ? 'billing.payer.name' : 'billing.payer.add')}
      sections={[{ fields: PAYERS.fields }]}
      getHints={() => ({
        payerCode: t('billing.payer.codeHint'),
        otherNames: t('billing.payer.otherNamesHint'),
      })}
      deriveValues={keepFormerName}
      deleteLabel={t('common.delete')}
      onClose={onClose}
    />
  );
}

export function FeeSheet({ feeId, onClose }: Props & { feeId?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      collection="fees"
      recordId={feeId}
      defaults={feeId ? undefined : { kind: 'service' }}
      title={t(feeId ? 'billing.fee.name' : 'billing.fee.add')}
      sections={FEE_SECTIONS}
      getHints={() => ({
        defaultFor: t('billing.fee.defaultForHint'),
        revenueCode: t('billing.fee.revenueCodeHint'),
      })}
      deleteLabel={t('common.delete')}
      onClose={onClose}
    />
  );
}
