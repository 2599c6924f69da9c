import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectableAmountRow } from '../../../components/Billing/SelectableAmountRow';
import { Button } from '../../../components/common/Button';
import { DividedList } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { findChargeClaim } from '../../../domain/billing/claims';
import { listPostedCharges } from '../../../domain/billing/services';
import type { BillingAccount, Claim } from '../../../domain/billing/types';
import { buildUpdate } from '../../../domain/mutations';
import { useAction } from '../../../hooks/useAction';
import { joinParts } from '../../../services/formatting/formatter';
import { describeCharge, describeProcedure } from '../../../services/formatting/ledger';

interface Props {
  account: BillingAccount;
  claim: Claim;
  onClose(): void;
}

export function ClaimChargesSheet({ account, claim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const [chargeIds, setChargeIds] = useState(claim.chargeIds ?? []);
  const otherClaims = account.claims.filter(({ id }) => id !== claim.replacesClaimId);
  const charges = listPostedCharges(account.chart).filter(
    ({ id, party }) =>
      claim.chargeIds?.includes(id) || (party === 'insurer' && !findChargeClaim(otherClaims, id)),
  );
  const saving = useAction(async () => {
    await workspace.write([buildUpdate('claims', claim, { chargeIds })]);
    onClose();
  });

  return (
    <Sheet
      title={t('billing.claim.chooseCharges')}
      footer={<Button label={t('common.save')} onPress={saving.run} isBusy={saving.isRunning} />}
      onClose={onClose}
    >
      {charges.length === 0 && <Text color="textSecondary">{t('billing.claim.noCharges')}</Text>}
      <DividedList>
        {charges.map(charge => {
          const isChecked = chargeIds.includes(charge.id);
          return (
            <SelectableAmountRow
              key={charge.id}
              title={describeCharge(formatter, charge)}
              subtitle={joinParts(
                charge.serviceDate && formatter.formatDate(charge.serviceDate),
                describeProcedure(charge),
              )}
              cents={charge.amountCents}
              isChecked={isChecked}
              onPress={() =>
                setChargeIds(
                  isChecked ? chargeIds.filter(id => id !== charge.id) : [...chargeIds, charge.id],
                )
              }
            />
          );
        })}
      </DividedList>
    </Sheet>
  );
}
