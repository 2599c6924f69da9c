import type { PathValues } from '../paths';
import { roundTo } from '../units';
import { APGAR, NEWBORN } from './birthThresholds';
import { pickFinding, toReading, type Finding } from './finding';

/** `ageMinutes` is null when the time of birth is unknown; the limits for later life then apply. */
export function assessNewbornVitals(values: PathValues, ageMinutes: number | null): Finding[] {
  const isInTransition = toReading(ageMinutes) < NEWBORN.transitionMinutes;
  const pulse = toReading(values['vitals.pulse']);
  const tempC = toReading(values['vitals.tempC']);
  const respirations = toReading(values['vitals.respirations']);
  const glucose = toReading(values['vitals.glucoseMgDl']);
  const veryLowPulse = isInTransition ? NEWBORN.lowPulse : NEWBORN.veryLowPulse;
  return [
    ...pickFinding('vitals.pulse', [
      [pulse < veryLowPulse, 'urgent', 'veryLowNewbornPulse'],
      [!isInTransition && pulse > NEWBORN.veryHighPulse, 'urgent', 'veryHighNewbornPulse'],
      [pulse < NEWBORN.lowPulse, 'warning', 'lowPulse'],
      [pulse > NEWBORN.highPulse, 'warning', 'highPulse'],
    ]),
    ...pickFinding('vitals.tempC', [
      [tempC >= NEWBORN.feverC, 'urgent', 'fever'],
      [tempC < NEWBORN.veryLowTempC, 'urgent', 'veryLowNewbornTemperature'],
      [tempC < NEWBORN.lowTempC, 'warning', 'lowNewbornTemperature'],
      // The limit has one decimal place, so 99.4 °F (37.44 °C) is within it.
      [roundTo(tempC, 1) > NEWBORN.highTempC, 'warning', 'highNewbornTemperature'],
    ]),
    ...pickFinding('vitals.respirations', [
      [respirations < NEWBORN.lowRespirations, 'urgent', 'slowBreathing'],
      [respirations > NEWBORN.highRespirations, 'urgent', 'fastBreathing'],
    ]),
    ...pickFinding('vitals.spo2', [
      [
        !isInTransition && toReading(values['vitals.spo2']) < NEWBORN.lowSpo2,
        'urgent',
        'lowOxygen',
      ],
    ]),
    ...pickFinding('vitals.glucoseMgDl', [
      [glucose < NEWBORN.veryLowGlucoseMgDl, 'urgent', 'veryLowNewbornGlucose'],
      [glucose < NEWBORN.lowGlucoseMgDl, 'warning', 'lowGlucose'],
    ]),
  ];
}

/** `signs` holds any of `apnea`, `gasping`, `grunting` and `jaundice`. */
export function assessNewbornSigns(
  path: string,
  signs: readonly string[],
  ageMinutes: number | null,
): Finding[] {
  return pickFinding(path, [
    [
      ['apnea', 'gasping', 'grunting'].some(sign => signs.includes(sign)),
      'urgent',
      'newbornBreathingDifficulty',
    ],
    [
      signs.includes('jaundice') && toReading(ageMinutes) < NEWBORN.earlyJaundiceMinutes,
      'urgent',
      'earlyJaundice',
    ],
  ]);
}

export function assessNewbornWeightLoss(
  path: string,
  weightG: unknown,
  birthWeightG: unknown,
): Finding[] {
  const lossPercent = roundTo((1 - toReading(weightG) / toReading(birthWeightG)) * 100, 6);
  return pickFinding(path, [
    [lossPercent > NEWBORN.severeWeightLossPercent, 'urgent', 'severeNewbornWeightLoss'],
    [lossPercent >= NEWBORN.weightLossPercent, 'warning', 'newbornWeightLoss'],
  ]);
}

export function assessApgarTotal(path: string, total: number | null): Finding[] {
  return pickFinding(path, [
    [toReading(total) < APGAR.veryLowTotal, 'urgent', 'veryLowApgar'],
    [toReading(total) < APGAR.lowTotal, 'warning', 'lowApgar'],
  ]);
}
