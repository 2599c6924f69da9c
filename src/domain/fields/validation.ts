import Joi from 'joi';
import { MINUTE_MS, toCalendarDate } from '../dates';
import { roundTo } from '../units';
import type { Field, FieldContext, FieldOfType, Problem } from './definition';

const MAX_TEXT_LENGTH = 100_000;
export const MAX_SHORT_TEXT_LENGTH = 200;
const FUTURE_TOLERANCE_MS = 2 * MINUTE_MS;
const EMAIL_SCHEMA = Joi.string().email({ tlds: false });

/** Checks a stored value against the limits that the server also enforces. */
export function checkFieldValue(
  field: Field,
  value: unknown,
  context: FieldContext,
): Problem | null {
  if (value === null || value === undefined) {
    return field.isRequired ? { messageKey: 'validation.required' } : null;
  }
  switch (field.type) {
    case 'number':
    case 'babyWeight':
    case 'money':
      return checkNumber(field, value, context);
    case 'date':
    case 'dateTime': {
      const isFuture =
        field.type === 'date'
          ? String(value) > toCalendarDate(context.now, context.timezone)
          : Date.parse(String(value)) > Date.parse(context.now) + FUTURE_TOLERANCE_MS;
      return isFuture && !field.allowsFuture ? { messageKey: 'validation.future' } : null;
    }
    case 'text':
    case 'name':
    case 'multiline':
    case 'phone':
    case 'email':
    case 'url': {
      const limit =
        field.maxLength ?? (field.type === 'multiline' ? MAX_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH);
      if (String(value).length > limit) {
        return { messageKey: 'validation.tooLong', parameters: { limit } };
      }
      return field.type === 'email' && EMAIL_SCHEMA.validate(value).error
        ? { messageKey: 'validation.email' }
        : null;
    }
    default:
      return null;
  }
}

type NumericField = FieldOfType<'number' | 'babyWeight' | 'money'>;

function checkNumber(field: NumericField, value: unknown, context: FieldContext): Problem | null {
  const rangeSchema = Joi.number().min(field.min).max(field.max);
  const schema = field.type !== 'number' || field.isInteger ? rangeSchema.integer() : rangeSchema;
  const { error } = schema.validate(value);
  if (!error) {
    return null;
  }
  if (error.details[0].type === 'number.integer') {
    return { messageKey: 'validation.integer' };
  }
  const unit = field.type === 'number' ? field.measure?.[context.units] : undefined;
  const [min, max] = [field.min, field.max].map(limit =>
    unit ? roundTo(unit.fromStored(limit), 1) : limit,
  );
  return {
    messageKey: `validation.${field.type}Range`,
    parameters:
      field.type === 'money'
        ? { min: min / 100, max: max / 100 }
        : { min, max: unit ? `${max} ${unit.symbol}` : max },
  };
}
