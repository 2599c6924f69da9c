export type Severity = 'warning' | 'urgent';

/** An alert. It states a finding and never blocks a save. */
export interface Finding {
  /** The field that shows the alert. */
  path: string;
  severity: Severity;
  /** Locale key under `findings`. */
  name: string;
}

export function getSeverityTone(severity: Severity): 'danger' | 'warning' {
  return severity === 'urgent' ? 'danger' : 'warning';
}

export type FindingRule = readonly [isPresent: boolean, severity: Severity, name: string];

/** The first of `rules` that is present, as a list of zero or one findings. */
export function pickFinding(path: string, rules: readonly FindingRule[]): Finding[] {
  const match = rules.find(([isPresent]) => isPresent);
  return match ? [{ path, severity: match[1], name: match[2] }] : [];
}

/** NaN for a value that is not recorded, so that every comparison with it is false. */
export function toReading(value: unknown): number {
  return typeof value === 'number' ? value : NaN;
}
