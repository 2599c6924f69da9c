import type { Instant } from '../dates';
import type { PathValues } from '../paths';
import type { Measure, UnitSystem } from '../units';

interface CommonOptions {
  isRequired?: boolean;
  /** A hidden field is not validated and keeps its stored value. */
  isVisible?(values: PathValues): boolean;
  /** Overrides the width that the field's type implies. */
  width?: 'narrow' | 'wide' | 'full';
}

export type FieldOptions = CommonOptions &
  (
    | {
        type: 'text' | 'name' | 'multiline' | 'phone' | 'email' | 'password' | 'url';
        maxLength?: number;
      }
    | { type: 'number'; min: number; max: number; isInteger?: boolean; measure?: Measure }
    /** Stored in grams; entered as pounds and ounces in US units. */
    | { type: 'babyWeight'; min: number; max: number }
    /** Stored in integer cents. */
    | { type: 'money'; min: number; max: number }
    | { type: 'date' | 'dateTime'; allowsFuture?: boolean }
    /** `HH:mm`. */
    | { type: 'time' }
    | {
        type: 'choice' | 'multiChoice';
        options: readonly string[];
        /** The locale object that labels `options`. Default: `<labelKey>Options`. */
        optionsKey?: string;
        /** Labels for options that come from data, such as staff names. */
        optionLabels?: Record<string, string>;
      }
    | { type: 'boolean' }
    /** The id of a record in `collection`; it is displayed, never typed. */
    | { type: 'reference'; collection: string }
  );

/** Describes one path of a record for the form, the audit trail and exports. */
export type Field = FieldOptions & { path: string; labelKey: string };
export type FieldOfType<Type extends Field['type']> = Field & { type: Type };

export interface FormSection {
  titleKey?: string;
  fields: readonly Field[];
}

/** The reason that a value is refused, as a locale key. */
export interface Problem {
  messageKey: string;
  parameters?: Record<string, string | number>;
}

export interface FieldContext {
  timezone: string;
  units: UnitSystem;
  now: Instant;
}

/** A rule across fields. Returns the problems by path. */
export type RecordRule = (values: PathValues, context: FieldContext) => Record<string, Problem>;

/** Labels each field with the locale key `<labelPrefix>.<last path segment>`. */
export function defineFields(labelPrefix: string, options: Record<string, FieldOptions>): Field[] {
  return Object.entries(options).map(([path, fieldOptions]) => ({
    ...fieldOptions,
    path,
    labelKey: `${labelPrefix}.${path.split('.').pop()}`,
  }));
}

export function listFields(sections: readonly FormSection[]): Field[] {
  return sections.flatMap(section => section.fields);
}

export function isFieldVisible(field: Field, values: PathValues): boolean {
  return field.type !== 'reference' && (field.isVisible?.(values) ?? true);
}

export const INTEGER = { type: 'number', isInteger: true } as const;
