import type { PathValues } from '../../domain/paths';
import type { Visit } from '../../domain/records';
import { BODY_WEIGHT, CENTIMETERS } from '../../domain/units';
import type { Formatter } from '../../services/formatting/formatter';

/** What the previous visit recorded, by the path of the field that shows it. */
export function buildPreviousValueHints(
  formatter: Formatter,
  previous: Visit,
  values: PathValues,
): Record<string, string> {
  const { t } = formatter;
  const date = formatter.formatShortDay(previous.date);
  const { bpSys, bpDia, weightKg } = previous.vitals ?? {};
  const fundalHeightCm = previous.fields?.fundalHeightCm;
  const currentWeightKg = values['vitals.weightKg'];
  const hints: Record<string, string> = {};
  if (bpSys != null) {
    hints['vitals.bpSys'] = t('visit.previousValue', {
      value: formatter.formatBloodPressure(bpSys, bpDia),
      date,
    });
  }
  if (fundalHeightCm != null) {
    hints['fields.fundalHeightCm'] = t('visit.previousValue', {
      value: formatter.formatMeasure(fundalHeightCm, CENTIMETERS),
      date,
    });
  }
  if (weightKg != null && typeof currentWeightKg === 'number') {
    const sign = currentWeightKg < weightKg ? '−' : '+';
    const change = formatter.formatMeasure(Math.abs(currentWeightKg - weightKg), BODY_WEIGHT);
    hints['vitals.weightKg'] = t('visit.changeSince', { change: sign + change, date });
  } else if (weightKg != null) {
    hints['vitals.weightKg'] = t('visit.previousValue', {
      value: formatter.formatMeasure(weightKg, BODY_WEIGHT),
      date,
    });
  }
  if (previous.fields?.weightG != null) {
    hints['fields.weightG'] = t('visit.previousValue', {
      value: formatter.formatBabyWeight(previous.fields.weightG),
      date,
    });
  }
  return hints;
}
