import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm, useWatch, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRegionalSettings } from '../../contexts/RegionalContext';
import { useBaseServices } from '../../contexts/ServicesContext';
import { toInstant } from '../../domain/dates';
import type { FieldContext } from '../../domain/fields/definition';
import {
  buildFormInputs,
  evaluateForm,
  getInputName,
  type FormInputs,
  type FormModel,
} from '../../domain/fields/form';
import { formatFieldInput } from '../../domain/fields/input';
import type { PathValues } from '../../domain/paths';

export interface FieldForm {
  model: FormModel;
  hookForm: UseFormReturn<FormInputs>;
  /** The stored form of `inputs`, by default the current ones, without validation. */
  getValues(inputs?: FormInputs): PathValues;
  /** Replaces inputs with stored values, as if the user had typed them. */
  setValues(values: PathValues): void;
  /** Resolves to the values; or shows each problem beside its field and resolves to null. */
  validate(): Promise<PathValues | null>;
}

/** A form over a field list. It needs no database, so the portal and sign-in use it too. */
export function useFieldForm(model: FormModel, restoredInputs?: FormInputs): FieldForm {
  const { t } = useTranslation();
  const { clock } = useBaseServices();
  const settings = useRegionalSettings();
  const getContext = (): FieldContext => ({ ...settings, now: toInstant(clock.now()) });

  const resolver: Resolver<FormInputs> = (inputs, context, options) => {
    const { problems } = evaluateForm(model, inputs, getContext());
    const refusals = Object.entries(problems).map(([path, problem]) => [
      getInputName(path),
      Joi.any()
        .required()
        .custom((_, helpers) =>
          helpers.message(
            { custom: '{#text}' },
            { text: t(problem.messageKey, { ...problem.parameters }) },
          ),
        ),
    ]);
    return joiResolver(Joi.object(Object.fromEntries(refusals)).unknown(), { abortEarly: false })(
      inputs,
      context,
      options,
    );
  };
  const [defaultValues] = useState(() => ({
    ...buildFormInputs(model.fields, model.baseValues, getContext()),
    ...restoredInputs,
  }));
  const hookForm = useForm<FormInputs>({ defaultValues, resolver });

  function getValues(inputs: FormInputs = hookForm.getValues()): PathValues {
    return evaluateForm(model, inputs, getContext()).values;
  }

  return {
    model,
    hookForm,
    getValues,
    setValues(values) {
      for (const field of model.fields.filter(({ path }) => path in values)) {
        hookForm.setValue(
          getInputName(field.path),
          formatFieldInput(field, values[field.path], getContext()),
        );
      }
    },
    validate: () =>
      new Promise((resolve, reject) => {
        hookForm
          .handleSubmit(
            () => resolve(getValues()),
            () => resolve(null),
          )()
          .catch(reject);
      }),
  };
}

/** The form's values. The calling component renders again on every keystroke. */
export function useFormValues(form: FieldForm): PathValues {
  return form.getValues(useWatch({ control: form.hookForm.control }) as FormInputs);
}
