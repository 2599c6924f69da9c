import { atMinute, buildBirth } from '../../../../dev/testing/buildBirth';
import { buildChart } from '../../../../dev/testing/buildChart';
import type { Chart } from '../../../domain/chart';
import type { BirthChart } from '../../../domain/labor/birthChart';
import { i18n } from '../../../locales/i18n';
import { Formatter } from '../formatter';
import { buildBabySummary } from './baby';
import { buildMotherSummary } from './mother';

const formatter = new Formatter(i18n.t, { timezone: 'UTC', units: 'metric' });
const TWINS = [{ birthAt: atMinute(0) }, { birthAt: atMinute(10) }];

function listLines(birth: BirthChart, newbornIndex?: number, childChart?: Chart) {
  const context = { formatter, birth, now: atMinute(120) };
  const summary =
    newbornIndex === undefined
      ? buildMotherSummary(context)
      : buildBabySummary(context, birth.newborns[newbornIndex], childChart);
  return summary.sections
    .flatMap(section => section.lines)
    .map(({ label, value, isFlagged }) => `${label}: ${value}${isFlagged ? ' (!)' : ''}`);
}

test('says that allergies are not recorded, which differs from none', () => {
  expect(listLines(buildBirth())).toContain('Allergies: Not recorded');
});

test('flags a positive GBS without antibiotics', () => {
  expect(listLines(buildBirth({}, { gbsStatus: 'positive' }))).toContain(
    'Antibiotics in labor: Not recorded (!)',
  );
});

test('totals the blood loss', () => {
  const laborEntries = [300, 450].map(amountMl => ({
    kind: 'bloodLoss' as const,
    at: atMinute(20),
    details: { amountMl },
  }));

  expect(listLines(buildBirth({ laborEntries }))).toContain('Total blood loss: 750 mL (!)');
});

test('uses the value that an addendum corrected', () => {
  const birth = buildBirth({
    laborEntries: [{ kind: 'exam', at: atMinute(5), dilationCm: 4 }],
    addenda: [
      {
        recordId: 'laborEntries-0',
        kind: 'correction',
        changes: [{ field: 'dilationCm', value: 7 }],
      },
    ],
  });

  expect(listLines(birth)).toContain('Mar 10, 08:05: 7 cm');
});

test('puts a critical temperature of 33.5 °C on the page of that baby alone', () => {
  const birth = buildBirth({
    newborns: TWINS,
    criticalEvents: [{ at: atMinute(30), birthOrder: 2, readings: { tempC: 33.5 } }],
  });
  const pages = [listLines(birth), listLines(birth, 0), listLines(birth, 1)];

  expect(pages.map(lines => lines.includes('Mar 10, 08:30: Temperature 33.5 °C (!)'))).toEqual([
    false,
    false,
    true,
  ]);
});

test('puts a resuscitation log on the page of that twin alone', () => {
  const details = { emergency: 'resuscitation', step: 'started' } as const;
  const birth = buildBirth({
    newborns: TWINS,
    laborEntries: [{ kind: 'emergency', at: atMinute(11), baby: 'B', details }],
  });

  expect(
    [0, 1].map(index =>
      listLines(birth, index).includes('Newborn resuscitation: 08:11 Started (!)'),
    ),
  ).toEqual([false, true]);
});

test('includes the latest visit from the chart of the baby', () => {
  const childChart = buildChart({
    visits: [{ kind: 'postpartumInfant', date: atMinute(3 * 24 * 60), fields: { weightG: 3100 } }],
  });

  expect(listLines(buildBirth({ newborns: TWINS }), 0, childChart)).toContain(
    'Mar 13, 08:00: Infant visit · Baby’s weight: 3,100 g',
  );
});
