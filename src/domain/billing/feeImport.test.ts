import { planFeeImport, readFeeFile } from './feeImport';
import type { Fee } from './types';

const CONTEXT = { timezone: 'UTC', units: 'us', now: '2027-01-11T00:00:00.000Z' } as const;

function readText(text: string) {
  return readFeeFile(new TextEncoder().encode(text), CONTEXT);
}

test.each([
  'Code,Description,Fee,Effective from\n99213,Visit,"$1,200.5",01/01/2027\n',
  '\ufeffFees 2027\r\n\r\nCPT code;Service;Price;Start date\r\n99213; Visit ;1200.50;2027-01-01\r\n;;;\r\n',
])('reads the same fee from %j', text => {
  expect(readText(text)).toEqual({
    rows: [
      { code: '99213', description: 'Visit', amountCents: 120050, effectiveFrom: '2027-01-01' },
    ],
    problems: [],
  });
});

test('restores the leading zero of a revenue code', () => {
  expect(readText('Description,Fee,Revenue code\nStay,3000,724').rows[0].revenueCode).toBe('0724');
});

test.each([
  ['Code,Notes\n99213,Visit', { messageKey: 'billing.feeImport.missingColumns' }],
  ['Description,Fee,Price\nVisit,1,2', { messageKey: 'billing.feeImport.repeatedColumn' }],
  ['Description,Fee\nVisit,10\nBirth,free', { messageKey: 'validation.money', rowNumber: 3 }],
  ['Description,Fee\nVisit,1,200', { messageKey: 'billing.feeImport.extraCells', rowNumber: 2 }],
  ['Description,Fee\nVisit,10\nvisit,20', { messageKey: 'billing.feeImport.conflictingRow' }],
  ['Description,Fee,Code\nVisit,10,992', { messageKey: 'billing.formats.procedure' }],
])('names the problem of %j', (text, expected) => {
  expect(readText(text).problems).toMatchObject([expected]);
});

test('updates a fee that exists instead of adding it again', () => {
  const fee = { id: 'fee', version: 3, code: '99213', description: 'Visit', amountCents: 1 } as Fee;

  const mutations = planFeeImport(readText('Code,Description,Fee\n99213,Visit,2').rows, [fee]);

  expect(mutations).toMatchObject([
    { kind: 'update', recordId: 'fee', payload: { amountCents: 200 } },
  ]);
});
