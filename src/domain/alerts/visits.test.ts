import { pickRefusedVitals } from '../collections/history/criticalEvents';
import type { PathValues } from '../paths';
import { TEMPERATURE } from '../units';
import { assessVisit, type VisitContext } from './visits';

const ADULT: VisitContext = { client: { type: 'primary', dob: '1990-03-01' }, timezone: 'UTC' };
const CHILD: VisitContext = { client: { type: 'primary', dob: '2022-03-01' }, timezone: 'UTC' };
const NEWBORN: VisitContext = {
  client: { type: 'newborn', dob: '2027-01-10' },
  timezone: 'UTC',
  birthAt: '2027-01-10T20:00:00.000Z',
  birthWeightG: 3000,
};

function listAlerts(values: PathValues, context: VisitContext) {
  return assessVisit({ kind: 'primary', date: '2027-01-11T12:00:00.000Z', ...values }, context).map(
    ({ name, severity }) => `${severity}:${name}`,
  );
}

function buildEpdsVisit(scores: number[]) {
  const entries = scores.map((score, index) => [`epds.item${index + 1}`, score]);
  return { kind: 'postpartumMother', ...Object.fromEntries(entries) };
}

test.each([
  ['an adult', ADULT, 'warning:fever'],
  ['a newborn', NEWBORN, 'urgent:fever'],
])('100.4 °F in a primary care visit of %s', (_, context, expected) => {
  expect(listAlerts({ 'vitals.tempC': TEMPERATURE.us.toStored(100.4) }, context)).toEqual([
    expected,
  ]);
});

test('BP 90/60 raises no alert', () => {
  expect(listAlerts({ 'vitals.bpSys': 90, 'vitals.bpDia': 60 }, ADULT)).toEqual([]);
});

test('adult pulse limits do not apply to a child', () => {
  expect(listAlerts({ 'vitals.pulse': 125 }, CHILD)).toEqual([]);
});

test('pulse above systolic is urgent after a birth', () => {
  const values = { kind: 'postpartumMother', 'vitals.bpSys': 100, 'vitals.pulse': 110 };

  expect(listAlerts(values, ADULT)).toEqual(['urgent:pulseAboveSystolic']);
});

test.each([
  [2791, []],
  [2790, ['warning:newbornWeightLoss']],
  [2700, ['warning:newbornWeightLoss']],
  [2699, ['urgent:severeNewbornWeightLoss']],
])('%d g from a birth weight of 3000 g gives %j', (weightG, expected) => {
  expect(listAlerts({ kind: 'postpartumInfant', 'fields.weightG': weightG }, NEWBORN)).toEqual(
    expected,
  );
});

test('jaundice at 16 hours is urgent', () => {
  expect(listAlerts({ kind: 'postpartumInfant', 'fields.jaundice': 'face' }, NEWBORN)).toEqual([
    'urgent:earlyJaundice',
  ]);
});

test.each([
  [[1, 1, 1, 1, 1, 1, 1, 1, 1, 0], []],
  [[2, 1, 1, 1, 1, 1, 1, 1, 1, 0], ['warning:highEpds']],
  [[3, 3, 1, 1, 1, 1, 1, 1, 1, 0], ['urgent:veryHighEpds']],
  [[0, 0, 0, 0, 0, 0, 0, 0, 0, 1], ['urgent:selfHarmThoughts']],
  [[3, 3, 3, 3, 3], ['urgent:veryHighEpds']],
])('EPDS scores %j give %j', (scores, expected) => {
  expect(listAlerts(buildEpdsVisit(scores), ADULT)).toEqual(expected);
});

test('a refused systolic takes its diastolic into the critical event, and no other reading', () => {
  const values = { 'vitals.bpSys': 45, 'vitals.bpDia': 20, 'vitals.pulse': 140 };

  expect(pickRefusedVitals(values)).toEqual({ 'vitals.bpSys': 45, 'vitals.bpDia': 20 });
});
