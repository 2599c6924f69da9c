import { atMinute, buildBirth } from '../../../dev/testing/buildBirth';
import type { LaborChart } from '../labor/birthChart';
import { TEMPERATURE } from '../units';
import { assessBloodLoss, assessEntry, assessLabor } from './labor';
import { assessApgarTotal, assessNewbornVitals, assessNewbornWeightLoss } from './newborn';

function listFindingNames(birth: LaborChart, minute: number) {
  return assessLabor(birth, atMinute(minute), 'UTC').map(finding => finding.name);
}

test.each([
  [499, undefined],
  [500, 'warning'],
  [1000, 'urgent'],
])('a blood loss of %s mL is %s', (totalMl, expectedSeverity) => {
  expect(assessBloodLoss(totalMl)[0]?.severity).toBe(expectedSeverity);
});

test.each([
  [18 * 60 - 1, []],
  [18 * 60, ['prolongedRupture']],
])('%s minutes after rupture finds %j', (minute, expectedNames) => {
  const birth = buildBirth({ laborEntries: [{ kind: 'membranes', at: atMinute(0) }] });

  expect(listFindingNames(birth, minute)).toEqual(expectedNames);
});

test.each([
  [29, []],
  [30, ['retainedPlacenta']],
])('%s minutes after a birth without a placenta finds %j', (minute, expectedNames) => {
  const birth = buildBirth({ newborns: [{ birthAt: atMinute(0) }] });

  expect(listFindingNames(birth, minute)).toEqual(expectedNames);
});

test('finds a labor at 36w6d preterm', () => {
  expect(listFindingNames(buildBirth({}, { edd: '2027-04-01' }), 0)).toEqual(['pretermLabor']);
});

test('keeps a blood pressure alert when later vitals have no blood pressure', () => {
  const birth = buildBirth({
    laborEntries: [
      { kind: 'vitals', at: atMinute(0), vitals: { bpSys: 165, bpDia: 100, pulse: 125 } },
      { kind: 'vitals', at: atMinute(5), vitals: { pulse: 90 } },
    ],
  });

  expect(listFindingNames(birth, 6)).toEqual(['severeBloodPressure']);
});

test('matches a drug against the allergies of the mother', () => {
  const birth = buildBirth({ allergies: [{ substance: 'Penicillin' }] });

  expect(assessEntry({ kind: 'medication', 'details.drug': 'Ampicillin' }, birth)).toMatchObject([
    { name: 'drugMatchesAllergy', severity: 'urgent' },
  ]);
});

test.each([
  ['vitals', 'warning'],
  ['babyVitals', 'urgent'],
])('100.4 °F in %s is %s', (kind, expectedSeverity) => {
  const values = { kind, 'vitals.tempC': TEMPERATURE.us.toStored(100.4) };

  expect(assessEntry(values, buildBirth())[0].severity).toBe(expectedSeverity);
});

test.each([
  ['vitals.pulse', 95, 5, 'urgent'],
  ['vitals.pulse', 95, 30, 'warning'],
  ['vitals.pulse', 79, 30, 'urgent'],
  ['vitals.pulse', 160, 30, undefined],
  ['vitals.pulse', 201, 30, 'urgent'],
  ['vitals.spo2', 85, 5, undefined],
  ['vitals.spo2', 85, 10, 'urgent'],
  ['vitals.respirations', 61, 30, 'urgent'],
  ['vitals.tempC', 36.4, 30, 'warning'],
  ['vitals.tempC', 35.9, 30, 'urgent'],
  ['vitals.tempC', 37.5, 30, 'warning'],
  ['vitals.glucoseMgDl', 44, 30, 'warning'],
  ['vitals.glucoseMgDl', 39, 30, 'urgent'],
])('newborn %s=%s at %s minutes is %s', (path, value, ageMinutes, expectedSeverity) => {
  expect(assessNewbornVitals({ [path]: value }, ageMinutes)[0]?.severity).toBe(expectedSeverity);
});

test.each([
  [2791, undefined],
  [2790, 'warning'],
  [2700, 'warning'],
  [2699, 'urgent'],
])('%s g after a birth weight of 3000 g is %s', (weightG, expectedSeverity) => {
  expect(assessNewbornWeightLoss('weightG', weightG, 3000)[0]?.severity).toBe(expectedSeverity);
});

test.each([
  [7, undefined],
  [6, 'warning'],
  [3, 'urgent'],
  [null, undefined],
])('an APGAR total of %s is %s', (total, expectedSeverity) => {
  expect(assessApgarTotal('apgar1', total)[0]?.severity).toBe(expectedSeverity);
});
