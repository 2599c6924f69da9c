import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listFields, type FormSection, type RecordRule } from '../../domain/fields/definition';
import type { PathValues } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections, type FormDecorations } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

interface Props extends FormDecorations {
  title: string;
  subtitle: string;
  sections: readonly FormSection[];
  baseValues: PathValues;
  rule: RecordRule;
  onSave(values: PathValues): Promise<void>;
  onClose(): void;
}

/** Keeps no form draft, because the inputs hold secrets. */
export function ConnectionSheet({
  title,
  subtitle,
  sections,
  baseValues,
  rule,
  onSave,
  onClose,
  ...decorations
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useFieldForm({ fields: listFields(sections), baseValues, rules: [rule] });
  const { isDirty } = useFormState({ control: form.hookForm.control });

  const saving = useAction(async () => {
    setErrorMessage(null);
    const values = await form.validate();
    await (values && onSave(values));
  }, setErrorMessage);
  const closing = useAction(async () => (!isDirty || (await confirmDiscard())) && onClose());

  const footer = (
    <>
      <FormProblemSummary form={form} />
      {errorMessage !== null && <Notice isStrip tone="danger" message={errorMessage} />}
      <Button label={t('gateway.save')} onPress={saving.run} isBusy={saving.isRunning} />
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={closing.run} footer={footer}>
      <FormSections form={form} sections={sections} isPlain {...decorations} />
    </Sheet>
  );
}
