import { TIMEZONE, createBillingApi } from '../../../dev/testing/billingFixtures';
import { readUnbilledServices } from '../../services/database/billingQueries';
import { addDays } from '../dates';
import { getGestationCode } from './suggestions';
import { listBillableItems, planBilling } from './unbilled';

type Practice = ReturnType<typeof createBillingApi>;

/** Also checks that the practice-wide SQL counts the same services as the client's tab. */
async function listCharges(practice: Practice, clientId = practice.clientId) {
  const device = await practice.openDevice();
  const { items } = listBillableItems(await device.readAccount(clientId), TIMEZONE);
  const rows = await readUnbilledServices(device.database);
  expect(rows.find(row => row.clientId === clientId)?.serviceCount ?? 0).toBe(
    items.filter(item => !item.isPosted).length,
  );
  return items.map(item => item.values);
}

async function listCodes(practice: Practice, clientId?: string) {
  const charges = await listCharges(practice, clientId);
  return charges.map(charge => [charge.serviceKind, ...(charge.diagnosisCodes ?? [])].join(' '));
}

function saveBirth(practice: Practice, newbornValues: object = {}, status = 'born') {
  const laborId = practice.save('labors', { status, birthplace: 'home' });
  practice.save('laborEntries', {
    laborId,
    kind: 'stage',
    stage: 'active',
    at: '2026-10-07T12:00:00.000Z',
  });
  practice.save('newborns', {
    birthOrder: 1,
    birthAt: '2026-10-08T02:00:00.000Z',
    ...newbornValues,
  });
  return laborId;
}

test.each([
  [55, 'Z3A.01'],
  [56, 'Z3A.08'],
  [279, 'Z3A.39'],
  [300, 'Z3A.42'],
  [301, 'Z3A.49'],
])('codes gestationDays=%i as %s', (gestationDays, expected) => {
  expect(getGestationCode(gestationDays)).toBe(expected);
});

test('prefills the charge of a prenatal visit from the chart and the fee schedule', async () => {
  const practice = createBillingApi({ hasNoPriorPregnancies: true });
  practice.saveVisit();

  expect(await listCharges(practice)).toMatchObject([
    {
      ...{ serviceDate: '2026-09-10', code: '99213', amountCents: 16500, party: 'insurer' },
      ...{ placeOfService: '11', providerId: practice.api.owner.id },
      diagnosisCodes: ['Z34.03', 'Z3A.36'],
    },
  ]);
});

test('suggests Z34.8 after an earlier pregnancy', async () => {
  const practice = createBillingApi();
  practice.save('priorPregnancies', { year: 2020, outcome: 'liveBirth' });
  practice.saveVisit('2026-05-01');

  expect(await listCodes(practice)).toEqual(['prenatal Z34.82 Z3A.17']);
});

test('suggests no diagnosis for a visit with high blood pressure', async () => {
  const practice = createBillingApi();
  practice.saveVisit('2026-09-10', { vitals: { bpSys: 150, bpDia: 95 } });

  expect(await listCodes(practice)).toEqual(['prenatal']);
});

test('suggests Z39.2 and no Z3A after the birth', async () => {
  const practice = createBillingApi();
  practice.saveVisit('2026-10-20', { kind: 'postpartumMother' });

  expect(await listCodes(practice)).toEqual(['postpartumMother Z39.2']);
});

test('uses the fee in effect on each service date', async () => {
  const practice = createBillingApi();
  const fee = { description: 'New', amountCents: 20000, defaultFor: ['prenatal'] };
  practice.api.store.save('fees', { ...fee, effectiveFrom: '2026-09-10' });
  practice.saveVisit('2026-09-09');
  practice.saveVisit('2026-09-10');

  expect((await listCharges(practice)).map(charge => charge.amountCents)).toEqual([16500, 20000]);
});

test('adds modifier TH for a payer that requires it, matched by another of its names', async () => {
  const practice = createBillingApi({ insurerName: 'state medicaid' });
  practice.api.store.save('payers', {
    name: 'Apple Health',
    otherNames: 'State Medicaid',
    requiresModifierTh: true,
  });
  practice.saveVisit();

  expect(await listCharges(practice)).toMatchObject([{ modifiers: 'TH' }]);
});

test('bills an attended birth and its labor, on the dates in the practice time zone', async () => {
  const practice = createBillingApi();
  saveBirth(practice);

  expect(await listCharges(practice)).toMatchObject(
    ['labor', 'birth'].map(serviceKind => ({
      ...{ serviceKind, serviceDate: '2026-10-07', placeOfService: '12' },
      diagnosisCodes: ['O80', 'Z37.0', 'Z3A.39'],
    })),
  );
});

test('codes a tear in place of O80', async () => {
  const practice = createBillingApi();
  practice.save('postpartumRecords', { laborId: saveBirth(practice), perineum: 'second' });

  expect(await listCodes(practice)).toContain('birth O70.1 Z37.0 Z3A.39');
});

test('codes a blood loss of 1,000 mL as a hemorrhage in place of O80', async () => {
  const practice = createBillingApi();
  const at = '2026-10-08T08:00:00.000Z';
  practice.save('laborEntries', {
    laborId: saveBirth(practice),
    kind: 'bloodLoss',
    at,
    details: { amountMl: 1000 },
  });

  expect(await listCodes(practice)).toContain('birth O72.1 Z37.0 Z3A.39');
});

test('bills only the labor when the birth was attended elsewhere', async () => {
  const practice = createBillingApi();
  saveBirth(practice, { isAttendedElsewhere: true }, 'transferred');

  expect(await listCodes(practice)).toEqual(['labor']);
});

test('bills newborn care to the baby', async () => {
  const practice = createBillingApi();
  const baby = { type: 'newborn', lastName: 'Doe', motherClientId: practice.clientId };
  const childClientId = practice.api.store.save('clients', baby);
  saveBirth(practice, { childClientId });

  expect(await listCodes(practice, childClientId)).toEqual(['newborn Z38.1']);
});

test('a package covers only the kinds of service that it lists', async () => {
  const practice = createBillingApi({ payer: 'self' });
  practice.save('charges', { amountCents: 500000, coveredServices: ['prenatal'] });
  practice.saveVisit();
  practice.saveVisit('2026-10-20', { kind: 'postpartumMother' });

  expect(await listCodes(practice)).toEqual(['postpartumMother Z39.2']);
});

test('omits a visit that was entered in error', async () => {
  const practice = createBillingApi();
  const recordId = practice.saveVisit();
  practice.api.store.save('addenda', { recordType: 'visits', recordId, kind: 'enteredInError' });

  expect(await listCharges(practice)).toEqual([]);
});

test('offers a visit again after its charge is voided', async () => {
  const practice = createBillingApi();
  const charge = { visitId: practice.saveVisit(), serviceKind: 'prenatal', amountCents: 1 };
  practice.save('charges', { ...charge, voidedAt: '2026-09-11T00:00:00.000Z' });

  expect(await listCharges(practice)).toHaveLength(1);
});

test('two offline devices that bill one visit post one charge', async () => {
  const practice = createBillingApi({ payer: 'self' });
  practice.saveVisit();
  const devices = [await practice.openDevice(), await practice.openDevice()];

  for (const device of devices) {
    const { items } = listBillableItems(await device.readAccount(), TIMEZONE);
    await device.write(...planBilling(practice.clientId, items).mutations);
  }
  await devices[0].sync();
  await devices[1].sync();

  expect((await devices[1].readAccount()).chart.records.charges).toHaveLength(1);
});

test('splits visits into claims of at most 12 diagnoses', async () => {
  const practice = createBillingApi();
  for (let week = 28; week < 41; week++) {
    practice.saveVisit(addDays('2026-01-01', week * 7));
  }
  const device = await practice.openDevice();

  const { items } = listBillableItems(await device.readAccount(), TIMEZONE);
  await device.write(...planBilling(practice.clientId, items).mutations);

  const { claims } = await device.readAccount();
  expect(claims.map(claim => claim.chargeIds?.length).sort()).toEqual([11, 2]);
});
