import { defineFields, type Field, type Problem, type RecordRule } from '../../fields/definition';
import type { PathValues } from '../../paths';
import { CLINICAL_ROLES } from '../../roles';
import { defineCollection } from '../definition';
import { VITALS_FIELDS } from '../vitals';

const LABELS = 'criticalEvent.fields';

/** These only refuse what no instrument can show. */
const READING_LIMITS: Record<string, { min: number; max: number } | undefined> = {
  'vitals.bpSys': { min: 0, max: 400 },
  'vitals.bpDia': { min: 0, max: 300 },
  'vitals.pulse': { min: 0, max: 400 },
  'vitals.tempC': { min: 10, max: 47 },
  'vitals.respirations': { min: 0, max: 200 },
  'vitals.spo2': { min: 0, max: 100 },
  'vitals.glucoseMgDl': { min: 0, max: 3000 },
};

export function toReadingPath(vitalsPath: string): string {
  return vitalsPath.replace('vitals.', 'readings.');
}

export const READING_FIELDS: Field[] = VITALS_FIELDS.filter(({ path }) => READING_LIMITS[path]).map(
  field => ({ ...field, ...READING_LIMITS[field.path], path: toReadingPath(field.path) }),
);

export const NOT_OBTAINABLE_FIELDS = defineFields(LABELS, {
  isPulseNotObtainable: { type: 'boolean' },
  isBloodPressureNotObtainable: { type: 'boolean' },
});

export const CRITICAL_EVENT_FIELDS = [
  ...defineFields(LABELS, { at: { type: 'dateTime', isRequired: true } }),
  ...NOT_OBTAINABLE_FIELDS,
  ...READING_FIELDS,
  ...defineFields(LABELS, { notes: { type: 'multiline' } }),
];

/** The values of a vitals form that its limits refuse. Both pressures go together. */
export function pickRefusedVitals(values: PathValues): PathValues {
  const paths = VITALS_FIELDS.filter(field => {
    const value = values[field.path];
    return (
      field.type === 'number' &&
      READING_LIMITS[field.path] &&
      typeof value === 'number' &&
      (value < field.min || value > field.max)
    );
  }).flatMap(({ path }) =>
    path.startsWith('vitals.bp') ? ['vitals.bpSys', 'vitals.bpDia'] : path,
  );
  return Object.fromEntries(paths.map(path => [path, values[path]]));
}

const checkCriticalEvent: RecordRule = values => {
  const problems: Record<string, Problem> = {};
  const [systolic, diastolic] = [values['readings.bpSys'], values['readings.bpDia']];
  if (typeof diastolic === 'number' && typeof systolic !== 'number') {
    problems['readings.bpSys'] = { messageKey: 'validation.systolicRequired' };
  } else if (typeof diastolic === 'number' && Number(systolic) <= diastolic) {
    problems['readings.bpSys'] = { messageKey: 'errors.systolic_not_above_diastolic' };
  }
  if (
    !READING_FIELDS.some(({ path }) => values[path] != null) &&
    !NOT_OBTAINABLE_FIELDS.some(({ path }) => values[path] === true)
  ) {
    problems.isPulseNotObtainable = { messageKey: 'criticalEvent.empty' };
  }
  return problems;
};

export const CRITICAL_EVENTS = defineCollection({
  name: 'criticalEvents',
  labelKey: 'criticalEvent.name',
  writerRoles: CLINICAL_ROLES,
  atomicGroups: [['readings.bpSys', 'readings.bpDia']],
  rules: [checkCriticalEvent],
  fields: [
    ...CRITICAL_EVENT_FIELDS,
    ...defineFields(LABELS, { birthOrder: { type: 'number', min: 1, max: 8, isInteger: true } }),
  ],
  getIndexValues: event => ({
    clientId: event.clientId,
    parentId: event.episodeId,
    sortKey: event.at,
  }),
});
