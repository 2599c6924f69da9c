import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { Sheet } from '../../../components/common/Sheet';
import { FieldValues } from '../../../components/Form/FieldValues';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { Payment } from '../../../domain/billing/types';
import { PAYMENTS } from '../../../domain/collections/billing/ledger';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describePayment } from '../../../services/formatting/ledger';
import { VoidSheet } from './VoidSheet';

interface Props {
  payment: Payment;
  onClose(): void;
}

export function PaymentDetailSheet({ payment, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [isVoiding, setIsVoiding] = useState(false);
  const { id, clientId, kind } = payment;
  const title = describePayment(formatter, payment);
  const hasReceipt = payment.party !== 'insurer' && kind !== 'adjustment' && kind !== 'transfer';

  function openReceipt(): void {
    onClose();
    navigation.navigate(ROUTES.billingDocument, { clientId, kind: 'receipt', paymentId: id });
  }

  if (isVoiding) {
    return <VoidSheet collection="payments" record={payment} name={title} onClose={onClose} />;
  }
  const footer = !payment.voidedAt && (
    <Row gap="sm" wrap>
      <Button
        label={t('billing.void.action')}
        variant="danger"
        onPress={() => setIsVoiding(true)}
        grow
      />
      {hasReceipt && <Button label={t('billing.documents.receipt')} onPress={openReceipt} grow />}
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <FieldValues fields={PAYMENTS.fields} record={payment} />
    </Sheet>
  );
}
