import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CLAIM_TONES } from '../../../components/Billing/ClaimRow';
import { Notice } from '../../../components/common/Notice';
import { findClaimWarnings } from '../../../domain/billing/claimProblems';
import { CLAIM_PATHS, getClaimState } from '../../../domain/billing/claims';
import type { BillingAccount, Claim, ClaimContent } from '../../../domain/billing/types';
import { useQueuedCommands } from '../../../queries/sync';
import { describeErrorCode } from '../../../services/formatting/errors';

interface Props {
  account: BillingAccount;
  claim: Claim;
  content: ClaimContent;
}

/** Where a submitted claim stands, or what to know about a draft. */
export function ClaimNotices({ account, claim, content }: Props): ReactElement {
  const { t } = useTranslation();
  const refusal = useQueuedCommands(CLAIM_PATHS.submit)
    .filter(item => item.state === 'failed' && item.payload.claimId === claim.id)
    .at(-1);
  const state = getClaimState(claim);

  if (state !== 'draft') {
    const isOnDevice = state === 'pending' && claim.syncState === 'pending';
    const isManual = state === 'submitted' && claim.delivery === 'manual';
    const key = isOnDevice ? 'onDevice' : isManual ? 'manual' : state;
    const explanation = t(`billing.claim.explanations.${key}`);
    const message = state === 'replaced' || state === 'held' ? null : claim.responseText;
    return <Notice tone={CLAIM_TONES[state]} message={message ?? explanation} />;
  }
  const earlierResponse = account.claims.find(
    ({ id }) => id === claim.replacesClaimId,
  )?.responseText;
  const warnings = findClaimWarnings(content, {
    isBaby: account.chart.client.type === 'newborn',
    fees: account.setup.fees,
  });
  return (
    <>
      {refusal && (
        <Notice
          tone="danger"
          message={t('billing.claim.refused', {
            cause: describeErrorCode(t, refusal.errorCode ?? 'unknown'),
          })}
        />
      )}
      {claim.replacesClaimId && (
        <Notice
          message={[t('billing.claim.isCorrection'), earlierResponse].filter(Boolean).join('\n')}
        />
      )}
      {account.setup.profile?.isTestMode && (
        <Notice tone="warning" message={t('billing.profile.fields.isTestMode')} />
      )}
      {warnings.map(({ name, code }) => (
        <Notice
          key={`${name}:${code}`}
          tone="warning"
          message={t(`billing.warnings.${name}`, { code })}
        />
      ))}
    </>
  );
}
