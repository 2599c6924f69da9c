import { useState, type ReactElement, type ReactNode } from 'react';
import type { FormModel } from '../../domain/fields/form';
import { pickChangedValues, type PathValues } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

interface Props extends FormModel {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The sheet stays open, with the cause, when this rejects. */
  onSubmit(values: PathValues): Promise<void>;
  onClose(): void;
  /** Goes below the fields. */
  children?: ReactNode;
}

/** A form whose values go straight to the server, as account administration does. */
export function RequestSheet({
  title,
  subtitle,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...model
}: Props): ReactElement {
  const confirmDiscard = useConfirmDiscard();
  const [baseValues] = useState(model.baseValues);
  const form = useFieldForm({ ...model, baseValues });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useAction(async () => {
    setErrorMessage(null);
    const values = await form.validate();
    if (values) {
      await onSubmit(values);
    }
  }, setErrorMessage);

  async function confirmClose(): Promise<void> {
    const changes = pickChangedValues(baseValues, form.getValues());
    const isConfirmed =
      model.fields.every(field => field.type === 'password' || !(field.path in changes)) ||
      (await confirmDiscard());
    if (isConfirmed) {
      onClose();
    }
  }

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={submitLabel} onPress={submission.run} isBusy={submission.isRunning} />
    </>
  );
  return (
    <Sheet title={title} subtitle={subtitle} onClose={confirmClose} footer={footer}>
      <FormSections form={form} sections={[model]} onSubmit={submission.run} isPlain />
      {children}
    </Sheet>
  );
}
