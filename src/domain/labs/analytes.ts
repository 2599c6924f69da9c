import type { LabResult } from './types';

/** Labs use local codes, so a test is recognized by its name. The first match applies. */
const PATTERNS = {
  bloodType: /\babo\b|\bblood (type|group)\b/i,
  rh: /^rh\b(?!.*(immune|globulin|antibod|titer|fetal))/i,
  antibodyScreen: /^(antibody|ab) screen|indirect (coombs|antiglobulin)/i,
  gbs: /\bgbs\b|\b(group|grp?|gp) b\b|agalactiae/i,
  hemoglobin: /^(ha?emoglobin|hgb|hb)\b(?![ ,]*(a1c|[a-z]\d?\b|solub|electro|fract|pattern))/i,
  hematocrit: /^(ha?ematocrit|hct)\b/i,
  platelets: /^(platelets?|plt)\b(?! (mean|dist))/i,
  glucose: /^(?!.*(urin|phosph)).*(glucose|gestational diabetes)/i,
  hepatitisB: /hbsag|hep(atitis)? b.*surface a(nti)?g/i,
  hepatitisC: /\bhcv\b|hep(atitis)? c\b/i,
  hiv: /\bhiv\b/i,
  syphilis: /\brpr\b|\bvdrl\b|syphilis|pallidum/i,
  rubella: /rubella/i,
} as const;

export type Analyte = keyof typeof PATTERNS;

/** In the order of the transfer summary. */
export const KEY_ANALYTES = Object.keys(PATTERNS) as Analyte[];

export function classifyTest({ test }: Pick<LabResult, 'test'>): Analyte | null {
  return KEY_ANALYTES.find(analyte => PATTERNS[analyte].test(test)) ?? null;
}
