import { classifyTest } from './analytes';
import { getResultSeverity, isCurrentResult } from './results';
import type { LabResult } from './types';

export interface Panel {
  name: string | null;
  results: LabResult[];
}

function compareByPosition(first: LabResult, second: LabResult): number {
  return (
    (first.sortIndex ?? 0) - (second.sortIndex ?? 0) ||
    first.createdAt.localeCompare(second.createdAt)
  );
}

/** The latest version of each of a report's results, by panel, in the lab's order. */
export function groupByPanel(results: readonly LabResult[]): Panel[] {
  const panels = new Map<string | null, LabResult[]>();
  for (const result of results.filter(item => !item.isSuperseded).sort(compareByPosition)) {
    const name = result.panel ?? null;
    panels.set(name, [...(panels.get(name) ?? []), result]);
  }
  return [...panels].map(([name, panelResults]) => ({ name, results: panelResults }));
}

/** The latest version of each result: critical, then abnormal, then the rest. */
export function sortBySeverity(results: readonly LabResult[]): LabResult[] {
  const ranks = { critical: 0, abnormal: 1, none: 2 };
  const getRank = (result: LabResult): number => ranks[getResultSeverity(result) ?? 'none'];
  return groupByPanel(results)
    .flatMap(panel => panel.results)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** The versions that `result` replaced and that said something else. */
export function listEarlierVersions(result: LabResult, results: readonly LabResult[]): LabResult[] {
  return results.filter(
    other =>
      other.isSuperseded &&
      other.observationKey === result.observationKey &&
      Boolean(other.value) &&
      (other.value !== result.value || other.flag !== result.flag),
  );
}

/** The client's current results of the same test in the same unit, oldest first. */
export function listSameTestResults(result: LabResult, results: readonly LabResult[]): LabResult[] {
  const getKey = (item: LabResult): string => {
    // Labs spell this one several ways. Other analytes cover tests that must not share a line.
    const analyte = classifyTest(item);
    const name = analyte === 'hemoglobin' ? '' : item.test;
    return `${analyte}|${name}|${item.unit ?? ''}`.toLowerCase();
  };
  const key = getKey(result);
  return results.filter(other => isCurrentResult(other) && getKey(other) === key);
}
