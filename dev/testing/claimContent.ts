import cases from '../../test-cases/claims.json';
import type { ClaimContent } from '../../src/domain/billing/types';

/** The shared complete claim of test-cases/claims.json, with `values` set by dotted path. */
export function buildTestContent(values: object = {}, lineCount = 1): ClaimContent {
  const lines = Array.from({ length: lineCount }, () => cases.content.lines[0]);
  const content = JSON.parse(JSON.stringify({ ...cases.content, lines }));
  for (const [path, value] of Object.entries(values)) {
    const keys = path.split('.');
    keys.slice(0, -1).reduce((parent, key) => parent[key], content)[keys[keys.length - 1]] = value;
  }
  return content;
}
