import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { getClaimState, type ClaimState } from '../../domain/billing/claims';
import { getClaimNumber, type Claim } from '../../domain/billing/types';
import { joinParts } from '../../services/formatting/formatter';
import type { Tone } from '../../styles/theme';
import { Chip } from '../common/Chip';
import { AmountRow } from './AmountRow';

export const CLAIM_TONES: Record<ClaimState, Tone> = {
  draft: 'primary',
  pending: 'warning',
  held: 'warning',
  submitted: 'primary',
  accepted: 'success',
  rejected: 'danger',
  denied: 'danger',
  paid: 'success',
  replaced: 'primary',
};

export function ClaimStateChip({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const state = getClaimState(claim);
  return <Chip label={t(`billing.claim.states.${state}`)} tone={CLAIM_TONES[state]} />;
}

interface Props {
  claim: Claim;
  cents: number;
  /** Default: the claim's number. */
  title?: string;
  onPress(): void;
}

export function ClaimRow({ claim, cents, title, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <AmountRow
      title={title ?? t('billing.claim.title', { number: getClaimNumber(claim.id) })}
      subtitle={joinParts(
        formatter.formatDay(claim.submittedAt ?? claim.createdAt),
        t(`billing.claim.fields.formOptions.${claim.form}`),
        claim.content?.payer.name,
      )}
      cents={cents}
      status={<ClaimStateChip claim={claim} />}
      onPress={onPress}
    />
  );
}
