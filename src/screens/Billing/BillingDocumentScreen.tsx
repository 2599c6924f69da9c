import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import { PdfPreview } from '../../components/Billing/PdfPreview';
import { BoundedColumn, Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { DocumentActions } from '../../components/Files/DocumentActions';
import { useDocumentOptions } from '../../components/Files/useDocumentOptions';
import { FormSections } from '../../components/Form/FormSections';
import { useFieldForm, useFormValues } from '../../components/Form/useFieldForm';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import type { BillingAccount, Payment } from '../../domain/billing/types';
import { findRecord, listRecords } from '../../domain/chart';
import { defineFields } from '../../domain/fields/definition';
import { getFullName } from '../../domain/names';
import { useToday } from '../../hooks/useNow';
import { usePractice } from '../../queries/practice';
import type { ScreenProps } from '../../routes/types';
import { SIZE } from '../../styles/theme';

const PERIOD_FIELDS = defineFields('billing.documents.fields', { from: { type: 'date' } });

export function BillingDocumentScreen({ route }: ScreenProps<'BillingDocument'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, kind, paymentId } = route.params;
  return (
    <AccountLoader clientId={clientId} screenTitle={t(`billing.documents.${kind}`)}>
      {account => {
        const payment = findRecord(account.chart, 'payments', paymentId);
        return (
          (payment || kind !== 'receipt') && (
            <BillingDocument account={account} kind={kind} payment={payment} />
          )
        );
      }}
    </AccountLoader>
  );
}

interface Props {
  account: BillingAccount;
  kind: ScreenProps<'BillingDocument'>['route']['params']['kind'];
  payment?: Payment;
}

function BillingDocument({ account, kind, payment }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const services = useServices();
  const practice = usePractice();
  const today = useToday();
  const getDocumentOptions = useDocumentOptions();
  const form = useFieldForm({ fields: PERIOD_FIELDS, baseValues: {} });
  const from = (useFormValues(form).from ?? undefined) as string | undefined;
  const { chart } = account;
  const title = t(`billing.documents.${kind}`);

  async function buildPdf(): Promise<Uint8Array> {
    const { DocumentWriter } = await import('../../services/pdf/DocumentWriter');
    const documents = await import('../../services/pdf/billingDocuments');
    const writer = await DocumentWriter.create(services, getDocumentOptions(title, chart.client));
    const context = { writer, formatter, practice, account, today, from };
    if (payment) {
      documents.writeReceipt(context, payment);
    } else if (kind === 'superbill') {
      documents.writeSuperbill(context);
    } else {
      documents.writeStatement(context);
    }
    return writer.save();
  }

  return (
    <Screen
      header={<StackHeader title={title} subtitle={getFullName(chart.client)} />}
      footer={
        <DocumentActions
          title={title}
          clientId={chart.client.id}
          buildPdf={async () => ((await form.validate()) ? buildPdf() : null)}
        />
      }
    >
      {!payment && (
        <Column background="surface">
          <BoundedColumn $maxWidth={SIZE.formWidth}>
            <Column paddingX="md" paddingY="sm">
              <FormSections form={form} sections={[{ fields: PERIOD_FIELDS }]} isPlain />
            </Column>
          </BoundedColumn>
        </Column>
      )}
      <PdfPreview
        label={title}
        inputs={[
          ...[chart.client, payment?.id, from],
          ...[listRecords(chart, 'charges'), listRecords(chart, 'payments')],
        ]}
        buildPdf={buildPdf}
      />
    </Screen>
  );
}
