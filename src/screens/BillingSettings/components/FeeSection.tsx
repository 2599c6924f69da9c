import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeeList } from '../../../components/Billing/FeeList';
import { FeeSheet } from '../../../components/Billing/SetupSheets';
import { AddButton } from '../../../components/Chart/AddButton';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { EmptyState } from '../../../components/common/States';
import type { BillingSetup } from '../../../domain/billing/types';
import { useFeeImport } from '../useFeeImport';

export function FeeSection({ setup }: { setup: BillingSetup }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ feeId?: string }>();
  const importing = useFeeImport(setup.fees);
  const addProps = { label: t('billing.fee.add'), onPress: () => setSheet({}) };
  const importProps = {
    label: t('billing.feeImport.action'),
    onPress: importing.run,
    isBusy: importing.isRunning,
  };
  return (
    <>
      {setup.fees.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          title={t('billing.fee.emptyTitle')}
          message={t('billing.fee.emptyMessage')}
        >
          <Button {...addProps} />
          <Button {...importProps} variant="secondary" />
        </EmptyState>
      ) : (
        <Card
          title={t('billing.settings.fees')}
          gap="sm"
          action={
            <Row wrap>
              <Button {...importProps} variant="text" />
              <AddButton {...addProps} />
            </Row>
          }
        >
          <FeeList fees={setup.fees} onPress={fee => setSheet({ feeId: fee.id })} />
        </Card>
      )}
      {sheet && <FeeSheet feeId={sheet.feeId} onClose={() => setSheet(undefined)} />}
    </>
  );
}
