import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { sumAmounts } from '../../../domain/billing/claimContent';
import {
  REMITTANCE_FIELDS,
  STATUS_FIELDS,
  buildRemittance,
  buildStatusCommand,
  createRemittanceRule,
} from '../../../domain/billing/manualReplies';
import type { Claim } from '../../../domain/billing/types';
import { useNow } from '../../../hooks/useNow';

interface Props {
  claim: Claim;
  onClose(): void;
}

export function RemittanceSheet({ claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { clientId, payerClaimNumber } = claim;
  const amount = formatter.formatMoney(sumAmounts(claim.content?.lines ?? []));
  return (
    <RecordFormSheet
      collection="payments"
      defaults={{ clientId, payerClaimNumber, kind: 'payment', method: 'check', at: now }}
      draftScope={claim.id}
      title={t('billing.claim.actions.enterRemittance')}
      subtitle={t('billing.remittance.charged', { amount })}
      saveLabel={t('billing.payment.post')}
      sections={[{ fields: REMITTANCE_FIELDS }]}
      getRules={() => [createRemittanceRule(claim)]}
      buildMutations={values => buildRemittance(claim, values)}
      autoFocus
      onClose={onClose}
    />
  );
}

export function ClaimStatusSheet({ claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormSheet
      collection="claims"
      defaults={{ clientId: claim.clientId, payerClaimNumber: claim.payerClaimNumber }}
      draftScope={claim.id}
      title={t('billing.claim.actions.enterStatus')}
      subtitle={t('billing.remittance.statusHelp')}
      sections={[{ fields: STATUS_FIELDS }]}
      buildMutations={values => [buildStatusCommand(claim, values)]}
      onClose={onClose}
    />
  );
}
