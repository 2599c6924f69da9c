import { TIMEZONE, createBillingApi } from '../../../dev/testing/billingFixtures';
import { readAgedBalances } from '../../services/database/billingQueries';
import { calculateBalance, listLedgerEntries } from './ledger';

const TODAY = '2026-12-31';
const AT = '2026-12-30T15:00:00.000Z';

async function readBalances(charges: object[], payments: object[]) {
  const practice = createBillingApi();
  charges.forEach(charge => practice.save('charges', { serviceDate: TODAY, ...charge }));
  payments.forEach(payment => practice.save('payments', { at: AT, ...payment }));
  const device = await practice.openDevice();
  return {
    balance: calculateBalance(listLedgerEntries((await device.readAccount()).chart, TIMEZONE)),
    aged: await readAgedBalances(device.database, TODAY, TIMEZONE),
  };
}

test.each([
  [
    { kind: 'payment', party: 'client' },
    { client: 900, insurer: 2000 },
  ],
  [
    { kind: 'refund', party: 'client' },
    { client: 1100, insurer: 2000 },
  ],
  [
    { kind: 'adjustment', party: 'insurer' },
    { client: 1000, insurer: 1900 },
  ],
  [
    { kind: 'transfer', party: 'insurer' },
    { client: 1100, insurer: 1900 },
  ],
  [
    { kind: 'transfer', party: 'client' },
    { client: 900, insurer: 2100 },
  ],
  [
    { kind: 'payment', party: 'insurer', amountCents: -100 },
    { client: 1000, insurer: 2100 },
  ],
  [
    { kind: 'payment', party: 'client', voidedAt: AT },
    { client: 1000, insurer: 2000 },
  ],
])('the ledger and the SQL report agree on %j', async (payment, expected) => {
  const charges = [
    { party: 'client', amountCents: 1000 },
    { party: 'insurer', amountCents: 2000 },
    { party: 'client', amountCents: 5, voidedAt: AT },
  ];

  const { balance, aged } = await readBalances(charges, [{ amountCents: 100, ...payment }]);

  expect(balance).toEqual(expected);
  expect(Object.fromEntries(aged.map(row => [row.party, row.balanceCents]))).toEqual(expected);
});

test('a payment settles the oldest charge first', async () => {
  const dates = ['2026-12-01', '2026-11-30', '2026-10-02', '2026-10-01'];
  const charges = dates.map(serviceDate => ({ serviceDate, amountCents: 1000 }));

  const { aged } = await readBalances(charges, [{ amountCents: 1200 }]);

  expect(aged[0].agedCents).toEqual([1000, 1000, 800, 0]);
});

test('a credit counts as current', async () => {
  const { aged } = await readBalances([], [{ amountCents: 500 }]);

  expect(aged[0].agedCents).toEqual([-500, 0, 0, 0]);
});
