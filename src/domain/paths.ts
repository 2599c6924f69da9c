import type { JsonObject } from './records';

/** Values by merge path: `phone`, `vitals.pulse`. Null means "not recorded". */
export type PathValues = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function flattenDocument(document: object): PathValues {
  const values: PathValues = {};
  for (const [field, value] of Object.entries(document)) {
    if (isJsonObject(value)) {
      for (const [key, nestedValue] of Object.entries(value)) {
        values[`${field}.${key}`] = nestedValue;
      }
    } else {
      values[field] = value;
    }
  }
  return values;
}

/** Returns a copy of `document` with `values` set. */
export function applyPathValues<Document extends object>(
  document: Document,
  values: PathValues,
): Document {
  const result = { ...document } as JsonObject;
  for (const [path, value] of Object.entries(values)) {
    const [field, key] = path.split('.');
    const parent = result[field];
    result[field] =
      key === undefined ? value : { ...(isJsonObject(parent) ? parent : {}), [key]: value };
  }
  return result as Document;
}

export function buildDocument(values: PathValues): JsonObject {
  return applyPathValues({}, values);
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

export function filterValues(
  values: PathValues,
  isKept: (path: string, value: unknown) => boolean,
): PathValues {
  return Object.fromEntries(Object.entries(values).filter(([path, value]) => isKept(path, value)));
}

export function pickChangedValues(base: PathValues, values: PathValues): PathValues {
  return filterValues(values, (path, value) => !isSameValue(base[path], value));
}
