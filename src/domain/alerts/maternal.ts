import type { PathValues } from '../paths';
import { pickFinding, toReading, type Finding } from './finding';
import { ADULT, FETAL } from './thresholds';

export function assessAdultVitals(values: PathValues, isShockRisk = false): Finding[] {
  const systolic = toReading(values['vitals.bpSys']);
  const diastolic = toReading(values['vitals.bpDia']);
  const pulse = toReading(values['vitals.pulse']);
  const tempC = toReading(values['vitals.tempC']);
  const respirations = toReading(values['vitals.respirations']);
  return [
    ...pickFinding('vitals.bpSys', [
      [
        systolic >= ADULT.severeSystolic || diastolic >= ADULT.severeDiastolic,
        'urgent',
        'severeBloodPressure',
      ],
      [systolic < ADULT.veryLowSystolic, 'urgent', 'veryLowBloodPressure'],
      [
        systolic >= ADULT.highSystolic || diastolic >= ADULT.highDiastolic,
        'warning',
        'highBloodPressure',
      ],
      [systolic < ADULT.lowSystolic, 'warning', 'lowBloodPressure'],
    ]),
    ...pickFinding('vitals.pulse', [
      [isShockRisk && pulse > systolic, 'urgent', 'pulseAboveSystolic'],
      [pulse >= ADULT.highPulse, 'warning', 'highPulse'],
      [pulse < ADULT.lowPulse, 'warning', 'lowPulse'],
    ]),
    ...pickFinding('vitals.tempC', [
      [tempC >= ADULT.highFeverC, 'urgent', 'highFever'],
      [tempC >= ADULT.feverC, 'warning', 'fever'],
    ]),
    ...pickFinding('vitals.respirations', [
      [respirations < ADULT.lowRespirations, 'urgent', 'slowBreathing'],
      [respirations > ADULT.highRespirations, 'urgent', 'fastBreathing'],
    ]),
    ...pickFinding('vitals.spo2', [
      [toReading(values['vitals.spo2']) < ADULT.lowSpo2, 'urgent', 'lowOxygen'],
    ]),
    ...pickFinding('vitals.glucoseMgDl', [
      [toReading(values['vitals.glucoseMgDl']) < ADULT.lowGlucoseMgDl, 'urgent', 'lowGlucose'],
    ]),
  ];
}

export function assessFetalHeartRate(path: string, value: unknown): Finding[] {
  const heartRate = toReading(value);
  return pickFinding(path, [
    [heartRate < FETAL.veryLowHeartRate, 'urgent', 'veryLowFetalHeartRate'],
    [heartRate > FETAL.veryHighHeartRate, 'urgent', 'veryHighFetalHeartRate'],
    [heartRate < FETAL.lowHeartRate, 'warning', 'lowFetalHeartRate'],
    [heartRate > FETAL.highHeartRate, 'warning', 'highFetalHeartRate'],
  ]);
}

export function assessWarningSymptoms(values: PathValues): Finding[] {
  const symptoms = (values['fields.warningSymptoms'] ?? []) as string[];
  return pickFinding('fields.warningSymptoms', [[symptoms.length > 0, 'urgent', 'warningSign']]);
}

export function assessPrenatalVisit(
  values: PathValues,
  pregnancy: { gestationDays: number | null; fetusCount?: number | null },
): Finding[] {
  const gestationDays = toReading(pregnancy.gestationDays);
  const symptoms = (values['fields.warningSymptoms'] ?? []) as string[];
  const isNotHeard = values['fields.isFhrNotHeard'] === true;
  const isFundalHeightAssessed =
    gestationDays >= FETAL.fundalHeightFromDays && (pregnancy.fetusCount ?? 1) === 1;
  const fundalDifferenceCm =
    toReading(values['fields.fundalHeightCm']) - Math.floor(gestationDays / 7);
  return [
    ...assessAdultVitals(values, symptoms.includes('bleeding')),
    ...assessFetalHeartRate('fields.fhr', values['fields.fhr']),
    ...pickFinding('fields.isFhrNotHeard', [
      [isNotHeard && gestationDays >= FETAL.notHeardUrgentDays, 'urgent', 'heartTonesNotHeard'],
      [isNotHeard && !(gestationDays < FETAL.notHeardWarningDays), 'warning', 'heartTonesNotHeard'],
    ]),
    ...pickFinding('fields.fundalHeightCm', [
      [
        isFundalHeightAssessed && fundalDifferenceCm > FETAL.fundalHeightToleranceCm,
        'warning',
        'largeForDates',
      ],
      [
        isFundalHeightAssessed && fundalDifferenceCm < -FETAL.fundalHeightToleranceCm,
        'warning',
        'smallForDates',
      ],
    ]),
    ...pickFinding('fields.fetalMovement', [
      [values['fields.fetalMovement'] === 'reduced', 'urgent', 'reducedMovement'],
    ]),
    ...assessWarningSymptoms(values),
  ];
}
