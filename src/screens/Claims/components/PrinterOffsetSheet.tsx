import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { FormSections } from '../../../components/Form/FormSections';
import { useFieldForm } from '../../../components/Form/useFieldForm';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { defineFields } from '../../../domain/fields/definition';
import { useAction } from '../../../hooks/useAction';
import { useLocalState } from '../../../queries/records';
import { writeLocalState } from '../../../services/database/localState';
import type { PrinterOffset } from '../../../services/pdf/claims/claimForm';

const STATE_KEY = 'claimPrinterOffset';
const OFFSET = { type: 'number', min: -15, max: 15, isRequired: true } as const;
const FIELDS = defineFields('billing.print.fields', { rightMm: OFFSET, downMm: OFFSET });

/** Stored on this device, because it describes the printer that the device uses. */
export function usePrinterOffset(): PrinterOffset {
  return useLocalState<PrinterOffset>(STATE_KEY).data ?? { rightMm: 0, downMm: 0 };
}

interface Props {
  offset: PrinterOffset;
  onClose(): void;
}

export function PrinterOffsetSheet({ offset, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const form = useFieldForm({ fields: FIELDS, baseValues: { ...offset } });
  const saving = useAction(async () => {
    const values = await form.validate();
    if (values) {
      await database.transact(transaction => writeLocalState(transaction, STATE_KEY, values));
      onClose();
    }
  });
  return (
    <Sheet
      title={t('billing.print.align')}
      footer={<Button label={t('common.save')} onPress={saving.run} />}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('billing.print.alignHelp')}</Text>
      <FormSections form={form} sections={[{ fields: FIELDS }]} onSubmit={saving.run} isPlain />
    </Sheet>
  );
}
