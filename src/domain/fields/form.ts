import { isSameValue, type PathValues } from '../paths';
import {
  isFieldVisible,
  type Field,
  type FieldContext,
  type Problem,
  type RecordRule,
} from './definition';
import { formatFieldInput, parseFieldInput, type FieldInput } from './input';
import { checkFieldValue } from './validation';

/** Inputs by input name. */
export type FormInputs = Record<string, FieldInput>;

export interface FormModel {
  fields: readonly Field[];
  /** The stored values that the form opened with. */
  baseValues: PathValues;
  rules?: readonly RecordRule[];
}

export interface FormEvaluation {
  /** `baseValues` with every readable input applied, including those outside their limits. */
  values: PathValues;
  problems: Record<string, Problem>;
}

/** react-hook-form reads a dot in a name as nesting. */
export function getInputName(path: string): string {
  return path.replace('.', '__');
}

export function buildFormInputs(
  fields: readonly Field[],
  values: PathValues,
  context: FieldContext,
): FormInputs {
  return Object.fromEntries(
    fields.map(field => [
      getInputName(field.path),
      formatFieldInput(field, values[field.path], context),
    ]),
  );
}

export function evaluateForm(
  model: FormModel,
  inputs: FormInputs,
  context: FieldContext,
): FormEvaluation {
  const values = { ...model.baseValues };
  const parseProblems: Record<string, Problem> = {};
  for (const field of model.fields) {
    const input = inputs[getInputName(field.path)];
    const baseInput = formatFieldInput(field, model.baseValues[field.path], context);
    // An untouched input keeps its stored value, which has more precision than the input shows.
    if (input !== undefined && !isSameValue(input, baseInput)) {
      const result = parseFieldInput(field, input, context);
      values[field.path] = result.problem ? null : result.value;
      if (result.problem) {
        parseProblems[field.path] = result.problem;
      }
    }
  }

  const problems: Record<string, Problem> = {};
  const hiddenFields = model.fields.filter(field => !isFieldVisible(field, values));
  for (const field of model.fields) {
    const value = values[field.path];
    if (hiddenFields.includes(field)) {
      values[field.path] = model.baseValues[field.path];
    } else if (value == null || !isSameValue(value, model.baseValues[field.path])) {
      const problem = parseProblems[field.path] ?? checkFieldValue(field, value, context);
      if (problem) {
        problems[field.path] = problem;
      }
    }
  }
  const ruleProblems = (model.rules ?? []).map(rule => rule(values, context));
  return { values, problems: Object.assign({}, ...ruleProblems, problems) };
}
