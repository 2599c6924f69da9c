import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { FormSections } from '../../../components/Form/FormSections';
import { useFieldForm } from '../../../components/Form/useFieldForm';
import type { CalendarDate } from '../../../domain/dates';
import {
  defineFields,
  type FieldOptions,
  type RecordRule,
} from '../../../domain/fields/definition';

export interface AuditCriteria {
  clientId?: string | null;
  userId?: string | null;
  deviceId?: string | null;
  from?: CalendarDate | null;
  to?: CalendarDate | null;
}

const checkDateOrder: RecordRule = ({ from, to }): ReturnType<RecordRule> =>
  from && to && String(from) > String(to) ? { to: { messageKey: 'auditLog.reversedRange' } } : {};

function defineChoice(optionLabels: Record<string, string>): FieldOptions {
  return { type: 'choice', options: Object.keys(optionLabels), optionLabels };
}

interface Props {
  criteria: AuditCriteria;
  userNames: Record<string, string>;
  deviceLabels: Record<string, string>;
  onApply(criteria: AuditCriteria): void;
  onClose(): void;
}

export function AuditFilterSheet({
  criteria,
  userNames,
  deviceLabels,
  onApply,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fields = defineFields('auditLog.filters', {
    from: { type: 'date' },
    to: { type: 'date', allowsFuture: true },
    userId: defineChoice(userNames),
    deviceId: defineChoice(deviceLabels),
  });
  const form = useFieldForm({ fields, baseValues: { ...criteria }, rules: [checkDateOrder] });

  async function applyFilters(): Promise<void> {
    const values = await form.validate();
    if (values) {
      onApply(values);
      onClose();
    }
  }

  return (
    <Sheet
      title={t('auditLog.filterTitle')}
      onClose={onClose}
      footer={<Button label={t('auditLog.apply')} onPress={applyFilters} />}
    >
      <FormSections form={form} sections={[{ fields }]} onSubmit={applyFilters} isPlain />
    </Sheet>
  );
}
