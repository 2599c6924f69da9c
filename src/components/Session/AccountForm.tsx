import { useState, type ReactElement } from 'react';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';
import { defineFields, type Field, type RecordRule } from '../../domain/fields/definition';
import type { PathValues } from '../../domain/paths';
import { useAction } from '../../hooks/useAction';

export const SIGN_IN_FIELDS = defineFields('signIn.fields', {
  email: { type: 'email', isRequired: true, width: 'full' },
  password: { type: 'password', isRequired: true, width: 'full' },
});

interface Props {
  fields: readonly Field[];
  rules?: readonly RecordRule[];
  actionLabel: string;
  onSubmit(values: PathValues): Promise<void>;
}

/** A short form with one button, which shows a refusal above that button. */
export function AccountForm({ fields, rules, actionLabel, onSubmit }: Props): ReactElement {
  const form = useFieldForm({ fields, baseValues: {}, rules });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useAction(async () => {
    setErrorMessage(null);
    const values = await form.validate();
    if (values) {
      await onSubmit(values);
    }
  }, setErrorMessage);
  return (
    <>
      <FormSections form={form} sections={[{ fields }]} onSubmit={submission.run} isPlain />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={actionLabel} onPress={submission.run} isBusy={submission.isRunning} />
    </>
  );
}
