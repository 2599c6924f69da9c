export type UnitSystem = 'us' | 'metric';

interface Unit {
  symbol: string;
  /** Decimal places shown. */
  precision: number;
  toStored(displayed: number): number;
  fromStored(stored: number): number;
}

export const KG_PER_LB = 0.45359237;
const GRAMS_PER_OUNCE = (KG_PER_LB * 1000) / 16;
const STORED_PRECISION = 4;

export function roundTo(value: number, precision: number): number {
  return Number(value.toFixed(precision));
}

/** A unit that is `factor` stored units. */
function defineUnit(symbol: string, precision = 0, factor = 1): Unit {
  return {
    symbol,
    precision,
    toStored: displayed => roundTo(displayed * factor, STORED_PRECISION),
    fromStored: stored => stored / factor,
  };
}

/** A quantity that is stored in metric and shown in the practice's units. */
export type Measure = Record<UnitSystem, Unit>;

export function defineFixedMeasure(symbol: string, precision = 0): Measure {
  const unit = defineUnit(symbol, precision);
  return { us: unit, metric: unit };
}

export const TEMPERATURE: Measure = {
  metric: defineUnit('°C', 1),
  us: {
    symbol: '°F',
    precision: 1,
    toStored: fahrenheit => roundTo((fahrenheit - 32) / 1.8, STORED_PRECISION),
    fromStored: celsius => celsius * 1.8 + 32,
  },
};
export const BODY_WEIGHT: Measure = {
  metric: defineUnit('kg', 1),
  us: defineUnit('lb', 1, KG_PER_LB),
};
export const LENGTH: Measure = { metric: defineUnit('cm', 1), us: defineUnit('in', 2, 2.54) };
export const BEATS_PER_MINUTE = defineFixedMeasure('bpm');
export const CENTIMETERS = defineFixedMeasure('cm', 1);
export const MILLIMETERS_OF_MERCURY = defineFixedMeasure('mmHg');
export const PERCENT = defineFixedMeasure('%');

export function convertGramsToPounds(grams: number): { pounds: number; ounces: number } {
  const totalOunces = Math.round(grams / GRAMS_PER_OUNCE);
  return { pounds: Math.floor(totalOunces / 16), ounces: totalOunces % 16 };
}

export function convertPoundsToGrams(pounds: number, ounces: number): number {
  return Math.round((pounds * 16 + ounces) * GRAMS_PER_OUNCE);
}

/** Reads "37.5", "37,5" and "3,400": a comma before groups of three digits separates thousands. */
export function parseTypedNumber(text: string): number | null {
  const trimmed = text.trim();
  const normalized = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(trimmed)
    ? trimmed.replace(/,/g, '')
    : trimmed.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
