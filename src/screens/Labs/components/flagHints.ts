import type { TFunction } from 'i18next';
import { suggestFlag } from '../../../domain/labs/ranges';
import type { PathValues } from '../../../domain/paths';

/** Says when a typed value lies outside its range and the chosen flag does not show it. */
export function getFlagHints(t: TFunction, values: PathValues): Record<string, string | undefined> {
  const flag = suggestFlag(values.value, values.referenceRange);
  if (flag === null || flag === values.flag) {
    return {};
  }
  const label = t(`labResult.fields.flagOptions.${flag}`);
  return { flag: t(values.flag ? 'labResult.flagDiffers' : 'labResult.flagImplied', { label }) };
}
