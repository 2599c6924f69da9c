import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayerSheet } from '../../../components/Billing/SetupSheets';
import { AddButton } from '../../../components/Chart/AddButton';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { EmptyState } from '../../../components/common/States';
import type { BillingSetup, Payer } from '../../../domain/billing/types';
import { joinParts } from '../../../services/formatting/formatter';

export function PayerSection({ setup }: { setup: BillingSetup }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ payer?: Payer }>();
  const addProps = { label: t('billing.payer.add'), onPress: () => setSheet({}) };
  return (
    <>
      {setup.payers.length === 0 ? (
        <EmptyState
          icon={Landmark}
          title={t('billing.payer.emptyTitle')}
          message={t('billing.payer.emptyMessage')}
        >
          <Button {...addProps} />
        </EmptyState>
      ) : (
        <Card title={t('billing.settings.payers')} gap="none" action={<AddButton {...addProps} />}>
          <DividedList>
            {setup.payers.map(payer => (
              <ListRow
                key={payer.id}
                title={payer.name}
                subtitle={joinParts(
                  payer.payerCode,
                  payer.planType && t(`billing.payer.fields.planTypeOptions.${payer.planType}`),
                )}
                onPress={() => setSheet({ payer })}
              />
            ))}
          </DividedList>
        </Card>
      )}
      {sheet && <PayerSheet payer={sheet.payer} onClose={() => setSheet(undefined)} />}
    </>
  );
}
