import { MAX_AMOUNT_CENTS } from '../collections/billing/setup';
import { isFeeEffective } from './charges';
import { listDiagnosisCodes, sumAmounts } from './claimContent';
import { FORMATS, MAX_MODIFIERS, normalizeIdentifier, type FormatName } from './codes';
import type { ClaimContent, ClaimLine, ClaimPerson, Fee, PostalAddress } from './types';

export const MAX_CLAIM_DIAGNOSES = 12;
export const MAX_LINE_DIAGNOSES = 4;
export const MAX_PROFESSIONAL_LINES = 50;

export interface ClaimProblem {
  /** A path in the claim's content, such as `lines.0.code`. */
  field: string;
  cause: 'missing' | 'invalid' | 'tooMany' | 'claimed';
  format?: FormatName;
}

type Text = string | null | undefined;

function checkValue(field: string, value: Text, format: FormatName = 'text'): ClaimProblem[] {
  if (!value) {
    return [{ field, cause: 'missing' }];
  }
  return FORMATS[format](value) ? [] : [{ field, cause: 'invalid', format }];
}

function checkCount(field: string, count: number, maxCount: number): ClaimProblem[] {
  return count > maxCount ? [{ field, cause: 'tooMany' }] : [];
}

function checkCodes(
  field: string,
  codes: string[],
  format: FormatName,
  maxCount: number,
): ClaimProblem[] {
  return codes.length > maxCount || codes.every(code => FORMATS[format](code))
    ? checkCount(field, codes.length, maxCount)
    : [{ field, cause: 'invalid', format }];
}

function checkAddress(
  owner: string,
  address: PostalAddress | null | undefined,
  zipFormat: FormatName = 'zip',
): ClaimProblem[] {
  return [
    ...checkValue(`${owner}.address.street`, address?.street),
    ...checkValue(`${owner}.address.city`, address?.city, 'city'),
    ...checkValue(`${owner}.address.state`, address?.state, 'state'),
    ...checkValue(`${owner}.address.postalCode`, address?.postalCode, zipFormat),
  ];
}

function checkName(owner: string, person: { firstName?: Text; lastName?: Text }): ClaimProblem[] {
  return [
    ...checkValue(`${owner}.firstName`, person.firstName),
    ...checkValue(`${owner}.lastName`, person.lastName),
  ];
}

function checkPerson(owner: string, person: ClaimPerson): ClaimProblem[] {
  return [
    ...checkName(owner, person),
    ...checkValue(`${owner}.dob`, person.dob),
    ...checkAddress(owner, person.address),
  ];
}

function checkProvider(path: string, provider: ClaimLine['provider']): ClaimProblem[] {
  return provider
    ? [
        ...checkName(path, provider),
        ...checkValue(`${path}.npi`, provider.npi, 'npi'),
        ...checkValue(`${path}.taxonomy`, provider.taxonomy, 'taxonomy'),
      ]
    : [{ field: path, cause: 'missing' }];
}

function checkLine(path: string, line: ClaimLine, isFacilityClaim: boolean): ClaimProblem[] {
  const diagnosesPath = `${path}.diagnosisCodes`;
  return [
    ...checkValue(`${path}.serviceDate`, line.serviceDate),
    ...(isFacilityClaim
      ? checkValue(`${path}.revenueCode`, line.revenueCode, 'revenueCode')
      : checkValue(`${path}.placeOfService`, line.placeOfService)),
    ...(line.code || !isFacilityClaim ? checkValue(`${path}.code`, line.code, 'procedure') : []),
    ...checkCodes(`${path}.modifiers`, line.modifiers, 'modifier', MAX_MODIFIERS),
    ...(line.diagnosisCodes.length === 0 ? checkValue(diagnosesPath, null) : []),
    ...checkCodes(diagnosesPath, line.diagnosisCodes, 'diagnosis', MAX_LINE_DIAGNOSES),
    ...checkProvider(`${path}.provider`, line.provider),
  ];
}

/** What blocks submission. The server has the same rules; see test-cases/claims.json. */
export function findClaimProblems(content: ClaimContent): ClaimProblem[] {
  const { practice, payer, patient, lines } = content;
  const isFacilityClaim = content.form === 'ub04';
  return [
    ...checkValue('memberId', content.memberId, 'identifier'),
    ...checkValue('payer.name', payer.name),
    ...checkValue('payer.payerCode', payer.payerCode, 'identifier'),
    ...checkPerson('patient', patient),
    ...checkValue('patient.sex', patient.sex),
    ...(content.relationship === 'self' ? [] : checkPerson('subscriber', content.subscriber ?? {})),
    ...checkValue('practice.name', practice.name),
    ...checkValue('practice.phone', practice.phone, 'phone'),
    ...checkValue('practice.taxId', practice.taxId, 'taxId'),
    ...checkValue('practice.npi', practice.npi, 'npi'),
    ...checkValue('practice.taxonomy', practice.taxonomy, 'taxonomy'),
    ...checkAddress('practice', practice.address, 'zip9'),
    ...(content.frequency === 'original'
      ? []
      : checkValue('originalClaimNumber', content.originalClaimNumber, 'identifier')),
    ...(lines.length === 0 ? checkValue('lines', null) : []),
    ...(isFacilityClaim ? [] : checkCount('lines', lines.length, MAX_PROFESSIONAL_LINES)),
    ...checkCount('total', sumAmounts(lines), MAX_AMOUNT_CENTS),
    ...checkCount('diagnosisCodes', listDiagnosisCodes(lines).length, MAX_CLAIM_DIAGNOSES),
    ...lines.flatMap((line, index) => checkLine(`lines.${index}`, line, isFacilityClaim)),
  ];
}

export interface ClaimWarning {
  name:
    | 'normalWithComplication'
    | 'deliveryWithComplication'
    | 'deliveryWithoutOutcome'
    | 'gestationMissing'
    | 'maternalCodeOnBaby'
    | 'codeNotEffective';
  code?: string;
}

export function mixesNormalAndComplicated(codes: readonly string[]): boolean {
  return codes.some(code => code.startsWith('Z34')) && codes.some(code => code.startsWith('O'));
}

/** Chapter 15 codes that call for Z3A: all but abortive outcomes (O00–O08) and the puerperium. */
const PREGNANCY_CODE = /^O(09|[1-7]\d|8[0-2]|9[89]\.\d[12])/;

/** What a payer is likely to refuse, but that does not block submission. */
export function findClaimWarnings(
  { lines }: ClaimContent,
  { isBaby, fees }: { isBaby: boolean; fees: readonly Fee[] },
): ClaimWarning[] {
  const codes = listDiagnosisCodes(lines);
  const hasCode = (pattern: RegExp): boolean => codes.some(code => pattern.test(code));
  const outdatedCodes = lines.flatMap(({ code, serviceDate }) => {
    const listedFees = fees.filter(fee => code && normalizeIdentifier(fee.code) === code);
    const isEffective = listedFees.some(fee => !serviceDate || isFeeEffective(fee, serviceDate));
    return code && listedFees.length > 0 && !isEffective ? [code] : [];
  });
  const warnings: (ClaimWarning | false)[] = [
    mixesNormalAndComplicated(codes) && { name: 'normalWithComplication' },
    hasCode(/^O80$/) && hasCode(/^O(?!80$)/) && { name: 'deliveryWithComplication' },
    hasCode(/^O80$/) && !hasCode(/^Z37\.0$/) && { name: 'deliveryWithoutOutcome' },
    !isBaby && hasCode(PREGNANCY_CODE) && !hasCode(/^Z3A/) && { name: 'gestationMissing' },
    isBaby && hasCode(/^(O|Z37)/) && { name: 'maternalCodeOnBaby' },
    ...[...new Set(outdatedCodes)].map(code => ({ name: 'codeNotEffective' as const, code })),
  ];
  return warnings.filter(warning => warning !== false);
}
