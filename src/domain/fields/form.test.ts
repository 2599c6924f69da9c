import vitalsCases from '../../../test-cases/vitals.json';
import { assessAdultVitals } from '../alerts/maternal';
import { VITALS_FIELDS, checkBloodPressure } from '../collections/vitals';
import { convertGramsToPounds, parseTypedNumber } from '../units';
import { buildFormInputs, evaluateForm } from './form';

const US = { timezone: 'America/New_York', units: 'us', now: '2027-01-11T12:00:00.000Z' } as const;
const METRIC = { ...US, units: 'metric' } as const;
const MODEL = { fields: VITALS_FIELDS, baseValues: {}, rules: [checkBloodPressure] };

test.each(vitalsCases)('$name', ({ vitals, invalidField }) => {
  const inputs = Object.fromEntries(
    Object.entries(vitals).map(([key, value]) => [`vitals__${key}`, String(value)]),
  );

  const { problems } = evaluateForm(MODEL, inputs, METRIC);

  expect(Object.keys(problems)).toEqual(invalidField ? [invalidField] : []);
});

test.each([
  ['vitals__tempC', '100.4'],
  ['vitals__weightKg', '171.2'],
])('%s typed as %s in US units reads back as typed', (name, text) => {
  const { values } = evaluateForm(MODEL, { [name]: text }, US);

  expect(buildFormInputs(VITALS_FIELDS, values, US)[name]).toBe(text);
});

test('100.4 °F is a warning for an adult', () => {
  const { values } = evaluateForm(MODEL, { vitals__tempC: '100.4' }, US);

  expect(assessAdultVitals(values)).toEqual([
    { path: 'vitals.tempC', severity: 'warning', name: 'fever' },
  ]);
});

test('an untouched input keeps the precision of its stored value', () => {
  const baseValues = { 'vitals.weightKg': 70.1234 };

  const { values } = evaluateForm(
    { ...MODEL, baseValues },
    buildFormInputs(VITALS_FIELDS, baseValues, US),
    US,
  );

  expect(values['vitals.weightKg']).toBe(70.1234);
});

test.each([
  ['37,5', 37.5],
  ['3,400', 3400],
  ['12abc', null],
])('reads the number %s as %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each([
  [3402, { pounds: 7, ounces: 8 }],
  [3620, { pounds: 8, ounces: 0 }],
])('converts %d g to pounds and ounces', (grams, expected) => {
  expect(convertGramsToPounds(grams)).toEqual(expected);
});
