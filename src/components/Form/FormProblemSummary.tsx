import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getInputName } from '../../domain/fields/form';
import { Notice } from '../common/Notice';
import type { FieldForm } from './useFieldForm';

/** Names the refused fields beside the Save button, since they can be scrolled out of view. */
export function FormProblemSummary({ form }: { form: FieldForm }): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.hookForm.control });
  const labels = form.model.fields
    .filter(field => errors[getInputName(field.path)])
    .map(field => t(field.labelKey));
  return labels.length > 0 ? (
    <Notice isStrip tone="danger" message={t('form.notSaved', { fields: labels.join(', ') })} />
  ) : null;
}
