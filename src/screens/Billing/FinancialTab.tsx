import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import {
  PAYMENT_METHOD_FIELDS,
  PaymentMethodSheet,
  PolicySheet,
} from '../../components/Billing/CoverageSheets';
import { PayerSheet } from '../../components/Billing/SetupSheets';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EditButton } from '../../components/common/EditButton';
import { Column, Row } from '../../components/common/Layout';
import { Notice } from '../../components/common/Notice';
import { ScrollContent } from '../../components/common/Screen';
import { AttachButton } from '../../components/Files/AttachButton';
import { AttachmentList } from '../../components/Files/AttachmentsCard';
import { FieldValues } from '../../components/Form/FieldValues';
import { SyncStateChip } from '../../components/Record/RecordStatus';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findPayer } from '../../domain/billing/charges';
import { findCoverage } from '../../domain/billing/claimContent';
import { buildMotherPolicyCopy } from '../../domain/billing/motherPolicy';
import type { BillingAccount } from '../../domain/billing/types';
import { listRecords, type Chart } from '../../domain/chart';
import { COVERAGES } from '../../domain/collections/billing/ledger';
import { useAction } from '../../hooks/useAction';
import { useCanWrite } from '../../queries/practice';

const CARD_CATEGORIES = ['insuranceCardFront', 'insuranceCardBack'] as const;

export function FinancialTab({ chart }: { chart: Chart }): ReactElement {
  return (
    <AccountLoader clientId={chart.client.id}>
      {account => <FinancialDetails account={account} />}
    </AccountLoader>
  );
}

function FinancialDetails({ account }: { account: BillingAccount }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canAddPayer = useCanWrite('payers');
  const [sheet, setSheet] = useState<'method' | 'policy' | 'payer'>();
  const { chart, motherChart, setup } = account;
  const { client } = chart;
  const coverage = findCoverage(chart);
  const isInsured = client.payer === 'insurance';
  const cardPhotos = listRecords(chart, 'attachments').filter(({ category }) =>
    CARD_CATEGORIES.some(cardCategory => cardCategory === category),
  );
  const copying = useAction(
    async () => motherChart && workspace.write(buildMotherPolicyCopy(chart, motherChart)),
  );
  const closeSheet = (): void => setSheet(undefined);

  return (
    <ScrollContent>
      <Card
        title={t('billing.financial.payment')}
        action={
          <EditButton label={t('billing.financial.edit')} onPress={() => setSheet('method')} />
        }
      >
        <FieldValues fields={PAYMENT_METHOD_FIELDS} record={client} />
        {isInsured && client.insurerName && !findPayer(setup.payers, client) ? (
          <Notice
            tone="warning"
            message={t('billing.financial.unknownPayer')}
            action={
              canAddPayer && (
                <Button
                  label={t('billing.payer.add')}
                  variant="text"
                  onPress={() => setSheet('payer')}
                />
              )
            }
          />
        ) : null}
        {motherChart?.client.payer === 'insurance' && !client.memberId && (
          <Button
            label={t('billing.financial.useMotherPolicy')}
            variant="secondary"
            onPress={copying.run}
          />
        )}
      </Card>
      {isInsured && (
        <Card
          title={t('billing.coverage.name')}
          action={
            <EditButton label={t('billing.coverage.edit')} onPress={() => setSheet('policy')} />
          }
        >
          <FieldValues fields={COVERAGES.fields} record={coverage ?? { relationship: 'self' }} />
          {coverage && coverage.syncState !== 'synced' && (
            <Row>
              <SyncStateChip syncState={coverage.syncState} />
            </Row>
          )}
        </Card>
      )}
      {(isInsured || cardPhotos.length > 0) && (
        <Card title={t('billing.financial.card')} gap="sm">
          {cardPhotos.length > 0 && <AttachmentList attachments={cardPhotos} />}
          <Row gap="sm" wrap>
            {CARD_CATEGORIES.map(category => (
              <Column key={category} basis={190}>
                <AttachButton
                  clientId={client.id}
                  category={category}
                  label={t(`billing.financial.${category}`)}
                  variant="secondary"
                />
              </Column>
            ))}
          </Row>
        </Card>
      )}
      {sheet === 'method' && <PaymentMethodSheet account={account} onClose={closeSheet} />}
      {sheet === 'policy' && <PolicySheet account={account} onClose={closeSheet} />}
      {sheet === 'payer' && <PayerSheet name={client.insurerName} onClose={closeSheet} />}
    </ScrollContent>
  );
}
