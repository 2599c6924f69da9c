import { listRecords, type Chart } from '../../../domain/chart';
import { countDaysBetween } from '../../../domain/dates';
import { calculateGestationalAge } from '../../../domain/dating';
import { findPregnancyEndDate } from '../../../domain/episodes';
import { calculateGtpal, formatGtpal } from '../../../domain/gtpal';
import type { Episode } from '../../../domain/records';
import { listRiskFlags } from '../../../domain/riskFlags';
import { joinParts } from '../../formatting/formatter';
import type { LabelledValue } from '../DocumentWriter';
import type { RecordPrinter } from './RecordPrinter';

/** "Not recorded" is never printed as "none". */
export function describeAllergies(printer: RecordPrinter, chart: Chart): LabelledValue {
  const { t } = printer.formatter;
  const allergies = listRecords(chart, 'allergies').map(allergy => {
    const details = [allergy.reaction, printer.formatValue('allergies', allergy, 'severity')]
      .filter(Boolean)
      .join(', ');
    return details ? `${allergy.substance} (${details})` : allergy.substance;
  });
  const absence = t(
    chart.client.hasNoKnownAllergies ? 'allergy.confirmNone' : 'chartPdf.notRecorded',
  );
  return {
    label: t('chartPdf.allergies'),
    value: allergies.join('; ') || absence,
    isFlagged: allergies.length > 0,
  };
}

function describeBloodType(printer: RecordPrinter, chart: Chart): LabelledValue {
  const { t } = printer.formatter;
  return {
    label: t('client.fields.bloodType'),
    value: printer.formatValue('clients', chart.client, 'bloodType') ?? t('chartPdf.notRecorded'),
    isFlagged: chart.client.bloodType?.endsWith('-'),
  };
}

function describeGbs({ formatter }: RecordPrinter, episode: Episode): LabelledValue {
  const { gbsStatus, gbsCollectedOn } = episode;
  return {
    label: formatter.t('chartPdf.gbs'),
    value: joinParts(
      formatter.t(`banner.gbs.${gbsStatus ?? 'unknown'}`),
      gbsStatus && gbsCollectedOn && formatter.formatDate(gbsCollectedOn),
    ),
    isFlagged: gbsStatus === 'positive',
  };
}

function describePregnancy(printer: RecordPrinter, episode: Episode): LabelledValue {
  const { formatter, chart, today } = printer;
  const { t, settings } = formatter;
  const endDate = findPregnancyEndDate(chart, episode, settings.timezone);
  const gestationDays =
    endDate || episode.status === 'closed' ? null : calculateGestationalAge(episode.edd, today);
  const gtpal = calculateGtpal(chart, settings.timezone);
  return {
    label: t('chartPdf.pregnancy'),
    value: joinParts(
      gtpal ? formatGtpal(gtpal) : t('banner.gtpalUnknown'),
      episode.edd && t('chartPdf.edd', { date: formatter.formatDate(episode.edd) }),
      gestationDays !== null &&
        t('banner.gestationToday', { gestation: formatter.formatGestation(gestationDays) }),
      endDate && t('banner.postpartum', { count: countDaysBetween(endDate, today) }),
    ),
  };
}

/** What the safety banner shows. `printer.chart` must be the whole chart. */
export function listSafetyFacts(printer: RecordPrinter, episode?: Episode): LabelledValue[] {
  const { formatter, chart, today } = printer;
  const { t, settings } = formatter;
  const risks = joinParts(
    ...listRiskFlags(chart, episode, today, settings.timezone).map(flag => t(`riskFlags.${flag}`)),
    episode?.riskNote,
  );
  return [
    describeAllergies(printer, chart),
    describeBloodType(printer, chart),
    ...(episode ? [describePregnancy(printer, episode), describeGbs(printer, episode)] : []),
    ...(risks ? [{ label: t('chartPdf.risks'), value: risks, isFlagged: true }] : []),
  ];
}
