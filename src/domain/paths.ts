import type { JsonObject } from './records';

/** Values by merge path: `phone`, `vitals.pulse`. Null means "not recorded". */
export type PathValues = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function flattenDocument(document: object): PathValues {
  const values: PathValues = {};
  // Without a JIT, destructuring the pairs of Object.entries costs twice as much.
  for (const field of Object.keys(document)) {
    const value = (document as JsonObject)[field];
    if (isJsonObject(value)) {
      for (const key of Object.keys(value)) {
        values[`${field}.${key}`] = value[key];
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
  for (const path of Object.keys(values)) {
    if (path.includes('.')) {
      const [field, key] = path.split('.');
      const parent = result[field];
      result[field] = { ...(isJsonObject(parent) ? parent : {}), [key]: values[path] };
    } else {
      result[path] = values[path];
    }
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
  const keptValues: PathValues = {};
  for (const path of Object.keys(values)) {
    if (isKept(path, values[path])) {
      keptValues[path] = values[path];
    }
  }
  return keptValues;
}

export function pickChangedValues(base: PathValues, values: PathValues): PathValues {
  return filterValues(values, (path, value) => !isSameValue(base[path], value));
}
