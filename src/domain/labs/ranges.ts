export interface NumericRange {
  low?: number;
  high?: number;
}

const NUMBER = '(-?(?:\\d+(?:\\.\\d+)?|\\.\\d+))';
const NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const INTERVAL_PATTERN = new RegExp(`^${NUMBER}\\s*(?:-|–|_|to)\\s*${NUMBER}$`);
const LIMIT_PATTERN = new RegExp(`^([<>≤≥])=?\\s*${NUMBER}$`);

/** Null for anything but a plain number: "<1" has no position on a chart. */
export function parseNumericValue(text: string | null | undefined): number | null {
  return NUMBER_PATTERN.test(text?.trim() ?? '') ? Number(text) : null;
}

/** Reads "11.0-15.9", "<10" or ">=0.99". */
export function parseReferenceRange(text: string | null | undefined): NumericRange | null {
  const interval = INTERVAL_PATTERN.exec(text?.trim() ?? '');
  if (interval) {
    return { low: Number(interval[1]), high: Number(interval[2]) };
  }
  const limit = LIMIT_PATTERN.exec(text?.trim() ?? '');
  if (!limit) {
    return null;
  }
  return '<≤'.includes(limit[1]) ? { high: Number(limit[2]) } : { low: Number(limit[2]) };
}

/** The flag of a typed result that lies outside its typed range. It never gives "normal". */
export function suggestFlag(value: unknown, referenceRange: unknown): 'H' | 'L' | null {
  const number = parseNumericValue(String(value));
  const range = parseReferenceRange(String(referenceRange));
  if (number === null || !range) {
    return null;
  }
  if (number > (range.high ?? Infinity)) {
    return 'H';
  }
  return number < (range.low ?? -Infinity) ? 'L' : null;
}

/** Three to six round ticks that cover `values`. */
export function calculateTicks(values: readonly number[]): number[] {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const roughStep = (max - min || Math.abs(max) || 1) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10) * magnitude;
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.max(Math.ceil(max / step) - firstIndex + 1, 2);
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(10)),
  );
}
