import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../../components/Billing/AmountRow';
import { SelectableAmountRow } from '../../../components/Billing/SelectableAmountRow';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Layout';
import { DividedList } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { getServiceKey } from '../../../domain/billing/services';
import type { BillingAccount } from '../../../domain/billing/types';
import {
  listBillableItems,
  planBilling,
  type BillableItem,
} from '../../../domain/billing/unbilled';
import { useAction } from '../../../hooks/useAction';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import { describeCharge, describeProcedure } from '../../../services/formatting/ledger';

/** Charted care without a charge, and the insurer's charges without a claim. */
export function UnbilledCard({ account }: { account: BillingAccount }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const clientId = account.chart.client.id;
  const { items, coveredCount } = listBillableItems(account, formatter.settings.timezone);
  const pricedItems = items.filter(item => item.values.amountCents != null);
  const selectedItems = pricedItems.filter(item => !skippedIds.includes(item.id));
  const { mutations, claimIds } = planBilling(clientId, selectedItems);

  const billing = useAction(async () => {
    await workspace.write(mutations);
    if (claimIds.length === 1) {
      navigation.navigate(ROUTES.claim, { clientId, claimId: claimIds[0] });
    }
  });

  function renderItem({ id, values }: BillableItem): ReactElement {
    const props = {
      title: describeCharge(formatter, values),
      subtitle: joinParts(
        values.serviceDate && formatter.formatDate(values.serviceDate),
        describeProcedure(values),
        values.diagnosisCodes?.join(', '),
      ),
    };
    const isSkipped = skippedIds.includes(id);
    return values.amountCents == null ? (
      <AmountRow
        key={id}
        {...props}
        status={<Chip label={t('billing.unbilled.chooseFee')} tone="warning" />}
        onPress={() =>
          navigation.navigate(ROUTES.charge, { clientId, serviceKey: getServiceKey(values) })
        }
      />
    ) : (
      <SelectableAmountRow
        key={id}
        {...props}
        cents={values.amountCents}
        isChecked={!isSkipped}
        onPress={() =>
          setSkippedIds(isSkipped ? skippedIds.filter(other => other !== id) : [...skippedIds, id])
        }
      />
    );
  }

  const coveredText = t('billing.unbilled.covered', { count: coveredCount });
  if (items.length === 0) {
    return coveredCount > 0 ? <Notice tone="success" message={coveredText} /> : null;
  }
  const isAllSelected = selectedItems.length === pricedItems.length;
  const selectButton = pricedItems.length > 2 && (
    <Button
      label={t(isAllSelected ? 'billing.unbilled.selectNone' : 'billing.unbilled.selectAll')}
      variant="text"
      onPress={() => setSkippedIds(isAllSelected ? pricedItems.map(item => item.id) : [])}
    />
  );
  return (
    <Card title={t('billing.unbilled.title')} gap="sm" action={selectButton}>
      <DividedList>{items.map(renderItem)}</DividedList>
      {coveredCount > 0 && (
        <Text variant="label" color="textSecondary">
          {coveredText}
        </Text>
      )}
      {pricedItems.length < items.length && (
        <Notice
          message={t('billing.unbilled.noDefaultFee')}
          action={
            <Button
              label={t('billing.settings.fees')}
              variant="text"
              onPress={() => navigation.navigate(ROUTES.billingSettings)}
            />
          }
        />
      )}
      {pricedItems.length > 0 && (
        <Row justify="flex-end">
          <Button
            label={
              pricedItems.some(item => item.values.party === 'insurer')
                ? t('billing.unbilled.createClaim', { count: Math.max(claimIds.length, 1) })
                : t('billing.unbilled.postCharges', { count: selectedItems.length })
            }
            isDisabled={selectedItems.length === 0}
            isBusy={billing.isRunning}
            onPress={billing.run}
          />
        </Row>
      )}
    </Card>
  );
}
