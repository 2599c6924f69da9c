import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { FormSections } from '../../../components/Form/FormSections';
import { useFieldForm } from '../../../components/Form/useFieldForm';
import { RANGE_FIELDS, checkRangeOrder, type DateRange } from '../../../domain/reports/range';
import { useAction } from '../../../hooks/useAction';

interface Props {
  range: DateRange;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function RangeSheet({ range, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useFieldForm({
    fields: RANGE_FIELDS,
    baseValues: { ...range },
    rules: [checkRangeOrder],
  });
  const applying = useAction(async () => {
    const values = await form.validate();
    if (values) {
      onChange({ from: String(values.from), to: String(values.to) });
      onClose();
    }
  });
  return (
    <Sheet
      title={t('reports.range.title')}
      subtitle={t('reports.range.inclusive')}
      onClose={onClose}
      footer={<Button label={t('reports.range.apply')} onPress={applying.run} />}
    >
      <FormSections
        form={form}
        sections={[{ fields: RANGE_FIELDS }]}
        onSubmit={applying.run}
        isPlain
      />
    </Sheet>
  );
}
