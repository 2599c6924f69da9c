import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentMethodSheet, PolicySheet } from '../../../components/Billing/CoverageSheets';
import {
  InterchangeSheet,
  PayerSheet,
  PracticeIdentifiersSheet,
  ProviderSheet,
} from '../../../components/Billing/SetupSheets';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { findPayer } from '../../../domain/billing/charges';
import type { BillingAccount, Claim } from '../../../domain/billing/types';
import { CLAIM_DRAFT_FIELDS } from '../../../domain/collections/billing/claims';
import { ClaimChargesSheet } from './ClaimChargesSheet';
import { ClaimStatusSheet, RemittanceSheet } from './ManualReplySheets';

export type ClaimEditorTarget =
  | { name: 'provider'; userId: string }
  | {
      name:
        | 'paymentMethod'
        | 'policy'
        | 'payer'
        | 'practice'
        | 'interchange'
        | 'details'
        | 'charges'
        | 'remittance'
        | 'status';
    };

interface Props {
  target: ClaimEditorTarget;
  account: BillingAccount;
  claim: Claim;
  onClose(): void;
}

/** The sheet that edits one part of a claim, in the record where that part is kept. */
export function ClaimEditor({ target, account, claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { client } = account.chart;
  const { payers, users } = account.setup;
  switch (target.name) {
    case 'paymentMethod':
      return <PaymentMethodSheet account={account} onClose={onClose} />;
    case 'policy':
      return <PolicySheet account={account} onClose={onClose} />;
    case 'payer':
      return (
        <PayerSheet payer={findPayer(payers, client)} name={client.insurerName} onClose={onClose} />
      );
    case 'practice':
      return <PracticeIdentifiersSheet onClose={onClose} />;
    case 'interchange':
      return <InterchangeSheet onClose={onClose} />;
    case 'provider': {
      const name = users.find(user => user.id === target.userId)?.name ?? '';
      return (
        <ProviderSheet
          userId={target.userId}
          name={name}
          defaultTaxonomy={account.setup.profile?.taxonomy}
          onClose={onClose}
        />
      );
    }
    case 'charges':
      return <ClaimChargesSheet account={account} claim={claim} onClose={onClose} />;
    case 'remittance':
      return <RemittanceSheet claim={claim} onClose={onClose} />;
    case 'status':
      return <ClaimStatusSheet claim={claim} onClose={onClose} />;
    case 'details':
      return (
        <RecordFormSheet
          collection="claims"
          recordId={claim.id}
          title={t('billing.claim.details')}
          sections={[{ fields: CLAIM_DRAFT_FIELDS }]}
          getHints={() => ({
            admissionHour: t('billing.claim.hourHint'),
            dischargeHour: t('billing.claim.hourHint'),
          })}
          onClose={onClose}
        />
      );
  }
}
