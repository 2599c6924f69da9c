import { readTable } from '../clientImport/table';
import { FEES } from '../collections/billing/setup';
import type { FieldContext, Problem } from '../fields/definition';
import { evaluateForm } from '../fields/form';
import { buildCreate, buildUpdate, type RecordMutation } from '../mutations';
import type { PatchOf } from '../records';
import { normalizeText } from '../search';
import { normalizeIdentifier, parseModifiers } from './codes';
import type { Fee } from './types';

const MAX_FEE_ROWS = 2000;

/** Matched against a heading in lower case, without spaces or punctuation. */
const HEADINGS: Record<string, RegExp> = {
  code: /^(cpt|hcpcs|cpthcpcs|procedure|billing|service)?code$|^(cpt|hcpcs|cpthcpcs)$/,
  description: /^(service|procedure)?(description|name)$|^service$/,
  amountCents: /^(fee|amount|price|charge|rate)(amount|usd)?$/,
  modifiers: /^mod(ifiers?)?$/,
  revenueCode: /^rev(enue)?code$/,
  effectiveFrom: /^(effective(from|date)?|start(date)?|from)$/,
  effectiveTo: /^(effective(to|through)|end(date)?|to|through)$/,
};

export type FeeRow = Omit<PatchOf<'fees'>, 'deletedAt'>;
export type FeeProblem = Problem & { rowNumber?: number; labelKey?: string };

function matchFeeHeading(heading: string): string | undefined {
  const text = heading.toLowerCase().replace(/[^a-z]/g, '');
  return Object.keys(HEADINGS).find(path => HEADINGS[path].test(text));
}

/** Rows with one key are the same fee. */
function getFeeKey(fee: FeeRow): string {
  const codes = [fee.code, fee.revenueCode].map(normalizeIdentifier);
  const description = normalizeText(fee.description ?? '');
  return [description, ...codes, ...parseModifiers(fee.modifiers), fee.effectiveFrom].join('|');
}

/** Reads a fee schedule with the rules of the fee form. */
export function readFeeFile(
  bytes: Uint8Array,
  context: FieldContext,
): { rows: FeeRow[]; problems: FeeProblem[] } {
  const refuse = (problem: Problem): { rows: []; problems: FeeProblem[] } => ({
    rows: [],
    problems: [problem],
  });
  const result = readTable(bytes, matchFeeHeading);
  if (result.problem) {
    return refuse(result.problem);
  }
  const paths = result.table.headings.map(matchFeeHeading);
  const knownPaths = paths.filter(Boolean);
  if (!paths.includes('description') || !paths.includes('amountCents')) {
    return refuse({ messageKey: 'billing.feeImport.missingColumns' });
  }
  if (new Set(knownPaths).size < knownPaths.length) {
    return refuse({ messageKey: 'billing.feeImport.repeatedColumn' });
  }
  if (result.table.rows.length > MAX_FEE_ROWS) {
    return refuse({
      messageKey: 'billing.feeImport.tooManyRows',
      parameters: { limit: MAX_FEE_ROWS },
    });
  }
  const fields = FEES.fields.filter(field => paths.includes(field.path));
  const rows = new Map<string, FeeRow>();
  const problems: FeeProblem[] = [];
  for (const { rowNumber, cells } of result.table.rows) {
    const inputs = Object.fromEntries(
      paths.flatMap((path, index) => (path ? [[path, cells[index] ?? '']] : [])),
    );
    // A spreadsheet drops the leading zero of a revenue code.
    inputs.revenueCode = inputs.revenueCode?.replace(/^\d{3}$/, '0$&');
    const form = evaluateForm({ fields, baseValues: {}, rules: FEES.rules }, inputs, context);
    const row: FeeRow = form.values;
    const earlier = rows.get(getFeeKey(row));
    if (cells.slice(paths.length).some(Boolean)) {
      form.problems.amountCents = { messageKey: 'billing.feeImport.extraCells' };
    } else if (earlier && earlier.amountCents !== row.amountCents) {
      form.problems.amountCents ??= { messageKey: 'billing.feeImport.conflictingRow' };
    }
    for (const { path, labelKey } of fields.filter(field => form.problems[field.path])) {
      problems.push({ ...form.problems[path], rowNumber, labelKey });
    }
    rows.set(getFeeKey(row), row);
  }
  return { rows: [...rows.values()], problems };
}

/** Updates the fees that exist and adds the others, so that importing a file twice adds nothing. */
export function planFeeImport(rows: readonly FeeRow[], fees: readonly Fee[]): RecordMutation[] {
  const feesByKey = new Map(fees.map(fee => [getFeeKey(fee), fee]));
  return rows.map(row => {
    const fee = feesByKey.get(getFeeKey(row));
    return fee ? buildUpdate('fees', fee, row) : buildCreate('fees', { ...row, kind: 'service' });
  });
}
