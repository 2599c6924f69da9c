import type { Client } from '../records';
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

/** A urinalysis has tests named "Glucose" and "Hemoglobin" too. */
const URINE_PANEL_PATTERN = /^(\w+ )?(urin|ua\b)/i;
const OTHER_PERSON_PATTERN = /cord|fetal|baby|infant|newborn|father|paternal|partner|donor/i;
const MOTHER_PATTERN = /mother|maternal/i;

export type Analyte = keyof typeof PATTERNS;

/** In the order of the transfer summary. */
export const KEY_ANALYTES = Object.keys(PATTERNS) as Analyte[];

export function classifyTest({ test, panel }: Pick<LabResult, 'test' | 'panel'>): Analyte | null {
  const analyte = KEY_ANALYTES.find(candidate => PATTERNS[candidate].test(test)) ?? null;
  return URINE_PANEL_PATTERN.test(panel ?? '') && analyte !== 'gbs' ? null : analyte;
}

/** Whether a test or panel `name` is that of another person's specimen, such as cord blood. */
export function isOtherPersonSpecimen(name: string, client: Pick<Client, 'type'>): boolean {
  return (client.type === 'newborn' ? MOTHER_PATTERN : OTHER_PERSON_PATTERN).test(name);
}
