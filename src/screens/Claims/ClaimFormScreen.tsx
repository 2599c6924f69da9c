import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import { PdfPreview } from '../../components/Billing/PdfPreview';
import { Button } from '../../components/common/Button';
import { Column, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { getClaimContent } from '../../domain/billing/claims';
import { getClaimNumber, type BillingAccount, type Claim } from '../../domain/billing/types';
import { CLAIM_FORMS } from '../../domain/collections/billing/claims';
import { toCalendarDate } from '../../domain/dates';
import { buildUpdate } from '../../domain/mutations';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../routes/types';
import { PrinterOffsetSheet, usePrinterOffset } from './components/PrinterOffsetSheet';

export function ClaimFormScreen({ route }: ScreenProps<'ClaimForm'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, claimId } = route.params;
  return (
    <AccountLoader clientId={clientId} screenTitle={t('billing.claim.name')}>
      {account => {
        const claim = account.claims.find(({ id }) => id === claimId);
        return claim && <ClaimForm account={account} claim={claim} />;
      }}
    </AccountLoader>
  );
}

function ClaimForm({ account, claim }: { account: BillingAccount; claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useRegionalSettings();
  const workspace = useWorkspace();
  const now = useNow();
  const offset = usePrinterOffset();
  const [stock, setStock] = useState<'plain' | 'preprinted'>('plain');
  const [isAligning, setIsAligning] = useState(false);
  const content = getClaimContent(account, claim);
  const title = t(`billing.claim.fields.formOptions.${content.form}`);
  const hasStockChoice = content.form === 'cms1500';
  const options = {
    claimNumber: getClaimNumber(claim.id),
    date: toCalendarDate(claim.submittedAt ?? now, timezone),
    dataOnlyOffset: hasStockChoice && stock === 'preprinted' ? offset : undefined,
  };
  const formChange = useAction((form: Claim['form']) =>
    workspace.write([buildUpdate('claims', claim, { form })]),
  );

  async function buildPdf(): Promise<Uint8Array> {
    const { buildClaimForm } = await import('../../services/pdf/claims/claimForm');
    return buildClaimForm(content, options);
  }

  return (
    <Screen
      header={<StackHeader title={title} subtitle={getFullName(account.chart.client)} />}
      footer={<DocumentActions title={title} clientId={claim.clientId} buildPdf={buildPdf} />}
    >
      <Row gap="sm" paddingX="md" paddingY="sm" wrap>
        {!claim.content && (
          <Column basis={240}>
            <SegmentedControl
              label={t('billing.claim.fields.form')}
              options={CLAIM_FORMS.map(value => ({
                value,
                label: t(`billing.claim.fields.formOptions.${value}`),
              }))}
              value={content.form}
              onChange={formChange.run}
            />
          </Column>
        )}
        {hasStockChoice && (
          <Column basis={240}>
            <SegmentedControl
              label={t('billing.print.paper')}
              options={(['plain', 'preprinted'] as const).map(value => ({
                value,
                label: t(`billing.print.${value}`),
              }))}
              value={stock}
              onChange={setStock}
            />
          </Column>
        )}
        {options.dataOnlyOffset && (
          <Button
            label={t('billing.print.align')}
            variant="text"
            onPress={() => setIsAligning(true)}
          />
        )}
      </Row>
      <PdfPreview label={title} inputs={[content, options]} buildPdf={buildPdf} />
      {isAligning && <PrinterOffsetSheet offset={offset} onClose={() => setIsAligning(false)} />}
    </Screen>
  );
}
