import type { TFunction } from 'i18next';
import {
  countDaysBetween,
  countMonthsBetween,
  formatCalendarDate,
  formatInstant,
  type CalendarDate,
  type Instant,
} from '../../domain/dates';
import type { Field, FieldOfType } from '../../domain/fields/definition';
import { convertGramsToPounds, roundTo, type Measure, type UnitSystem } from '../../domain/units';

export interface RegionalSettings {
  timezone: string;
  units: UnitSystem;
}

export const NOT_RECORDED = '–';
const DATE_PATTERN = 'MMM D, YYYY';
const SHORT_DATE_PATTERN = 'MMM D';
const TIME_PATTERN = 'HH:mm';

/** Turns stored values into the words that screens, PDFs and exports show. */
export class Formatter {
  constructor(
    readonly t: TFunction,
    readonly settings: RegionalSettings,
  ) {}

  formatDate(date: CalendarDate): string {
    return formatCalendarDate(date, DATE_PATTERN);
  }

  formatShortDate(date: CalendarDate): string {
    return formatCalendarDate(date, SHORT_DATE_PATTERN);
  }

  formatDay(instant: Instant): string {
    return formatInstant(instant, this.settings.timezone, DATE_PATTERN);
  }

  formatShortDay(instant: Instant): string {
    return formatInstant(instant, this.settings.timezone, SHORT_DATE_PATTERN);
  }

  formatTime(instant: Instant): string {
    return formatInstant(instant, this.settings.timezone, TIME_PATTERN);
  }

  formatDateTime(instant: Instant): string {
    return formatInstant(instant, this.settings.timezone, `${DATE_PATTERN}, ${TIME_PATTERN}`);
  }

  formatGestation(dayCount: number): string {
    return this.t('format.gestation', { weeks: Math.floor(dayCount / 7), days: dayCount % 7 });
  }

  formatAge(dob: CalendarDate, today: CalendarDate): string {
    const monthCount = countMonthsBetween(dob, today);
    if (monthCount >= 24) {
      return this.t('format.years', { count: Math.floor(monthCount / 12) });
    }
    return monthCount >= 2
      ? this.t('format.months', { count: monthCount })
      : this.t('format.days', { count: countDaysBetween(dob, today) });
  }

  formatDuration(minuteCount: number): string {
    const parts = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
    return this.t(parts.hours > 0 ? 'format.hoursAndMinutes' : 'format.minutes', parts);
  }

  formatMeasure(value: number, measure: Measure): string {
    const unit = measure[this.settings.units];
    return `${roundTo(unit.fromStored(value), unit.precision)} ${unit.symbol}`;
  }

  formatBloodPressure(systolic: number, diastolic: number | null | undefined): string {
    return `${systolic}/${diastolic ?? this.t('format.palpated')}`;
  }

  formatBabyWeight(grams: number): string {
    const key = this.settings.units === 'us' ? 'format.poundsAndGrams' : 'format.grams';
    return this.t(key, {
      ...convertGramsToPounds(grams),
      grams: groupThousands(String(Math.round(grams))),
    });
  }

  formatMoney(cents: number): string {
    return `${cents < 0 ? '-' : ''}$${groupThousands((Math.abs(cents) / 100).toFixed(2))}`;
  }

  formatOption(field: FieldOfType<'choice' | 'multiChoice'>, option: string): string {
    if (field.optionLabels) {
      return field.optionLabels[option] ?? option;
    }
    // An option from a newer server has no label yet.
    return field.options.includes(option)
      ? this.t(`${field.optionsKey ?? `${field.labelKey}Options`}.${option}`)
      : this.t('format.otherOption');
  }

  formatFieldValue(field: Field, value: unknown): string {
    if (value === null || value === undefined) {
      return NOT_RECORDED;
    }
    switch (field.type) {
      case 'number':
        return field.measure ? this.formatMeasure(Number(value), field.measure) : String(value);
      case 'babyWeight':
        return this.formatBabyWeight(Number(value));
      case 'money':
        return this.formatMoney(Number(value));
      case 'date':
        return this.formatDate(String(value));
      case 'dateTime':
        return this.formatDateTime(String(value));
      case 'choice':
      case 'multiChoice':
        return [value]
          .flat()
          .map(option => this.formatOption(field, String(option)))
          .join(', ');
      case 'boolean':
        return this.t(value ? 'common.yes' : 'common.no');
      case 'reference':
        return this.t('format.linkedRecord');
      default:
        return String(value);
    }
  }
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
