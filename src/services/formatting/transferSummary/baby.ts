import { assessApgarTotal } from '../../../domain/alerts/newborn';
import { listRecords, type Chart } from '../../../domain/chart';
import {
  CHECKLIST_ITEMS,
  NEWBORN_EXAM_PATHS,
  PROPHYLAXIS_ITEMS,
} from '../../../domain/collections/labor/newborns';
import { toCalendarDate } from '../../../domain/dates';
import { findOpenTransfer } from '../../../domain/labor/birthChart';
import { getBabyLetter, type Newborn } from '../../../domain/labor/types';
import { getFullName } from '../../../domain/names';
import { flattenDocument } from '../../../domain/paths';
import { joinParts } from '../formatter';
import {
  describeChecklistItem,
  formatBabyLabel,
  formatRecordValue,
  listApgarResults,
} from '../labor';
import {
  buildBloodTypeLine,
  buildGbsLines,
  buildMembranesLine,
  formatSummaryGestation,
} from './mother';
import {
  buildEmergencySection,
  buildEntryLines,
  buildLabSection,
  buildLine,
  buildSection,
  buildTransferSection,
  type SummaryContext,
  type TransferSummary,
} from './sections';
import { buildLatestVisitLine, buildVisitDoseLines, listValidVisits } from './visits';

const LATEST_READING_COUNT = 4;
const LABELS = 'transfer.summary.labels';

/** `childChart` is the baby's own chart, once there is one. */
export function buildBabySummary(
  context: SummaryContext,
  newborn: Newborn,
  childChart: Chart | null | undefined,
): TransferSummary {
  const { formatter, birth } = context;
  const { t } = formatter;
  const mother = birth.chart.client;
  const baby = getBabyLetter(newborn);
  const subject = childChart?.client ?? {
    firstName: newborn.firstName ?? formatBabyLabel(formatter, birth, baby),
    lastName: mother.lastName,
    dob: toCalendarDate(newborn.birthAt, formatter.settings.timezone),
  };
  const formatValue = (path: string): string | null =>
    formatRecordValue(formatter, 'newborns', newborn, path);
  const buildFieldLine = (path: string) =>
    buildLine(formatter, `newborn.fields.${path}`, formatValue(path));
  const apgarResults = listApgarResults(formatter, newborn);
  const values = flattenDocument(newborn);
  const examFindings = joinParts(
    ...NEWBORN_EXAM_PATHS.filter(path => values[path] === 'abnormal').map(path =>
      t(`newborn.${path}`),
    ),
    newborn.exam?.findings,
  );
  const entries = birth.entries.filter(entry => entry.baby === baby);
  const vitals = entries.filter(({ kind }) => kind === 'babyVitals');
  const visits = childChart ? listValidVisits(childChart) : [];
  const items = listRecords(birth.chart, 'newbornChecklistItems').filter(
    item => item.newbornId === newborn.id,
  );
  return {
    title: t('transfer.summary.babyTitle'),
    subject,
    sections: [
      ...buildTransferSection(formatter, findOpenTransfer(birth.transfers, newborn.id)),
      ...buildSection(formatter, 'baby', [
        buildLine(formatter, `${LABELS}.name`, getFullName(subject)),
        buildFieldLine('birthAt'),
        (newborn.outcome ?? 'live') !== 'live' && { ...buildFieldLine('outcome'), isFlagged: true },
        buildLine(formatter, `${LABELS}.gestation`, formatSummaryGestation(context)),
        ...['sex', 'weightG', 'birthMode'].map(buildFieldLine),
        buildLine(
          formatter,
          'apgar.name',
          joinParts(...apgarResults.map(result => result.text)),
          apgarResults.some(({ total }) => assessApgarTotal('apgar', total).length > 0),
        ),
        ...['resuscitation', 'feeding', 'complications'].map(buildFieldLine),
        examFindings ? buildLine(formatter, 'newborn.exam.findings', examFindings) : null,
      ]),
      ...buildEmergencySection(
        context,
        newborn.birthOrder,
        ['resuscitation', 'shoulderDystocia'],
        childChart,
      ),
      ...buildSection(formatter, 'readings', [
        ...buildEntryLines(context, vitals.slice(-LATEST_READING_COUNT)),
        buildLatestVisitLine(formatter, visits, vitals.at(-1)?.at),
      ]),
      ...buildSection(formatter, 'prophylaxis', [
        ...CHECKLIST_ITEMS.map(name => {
          const item = items.find(candidate => candidate.item === name);
          return (
            (item || PROPHYLAXIS_ITEMS.includes(name)) &&
            buildLine(
              formatter,
              `checklist.fields.itemOptions.${name}`,
              item && describeChecklistItem(formatter, item),
            )
          );
        }),
        ...buildEntryLines(
          context,
          entries.filter(({ kind }) => kind === 'medication'),
        ),
        ...(childChart ? buildVisitDoseLines(formatter, childChart, visits) : []),
      ]),
      ...buildSection(formatter, 'mother', [
        buildLine(formatter, `${LABELS}.name`, getFullName(mother)),
        buildBloodTypeLine(context, 'client.fields.bloodType'),
        ...buildGbsLines(context),
        buildMembranesLine(context),
      ]),
      ...buildLabSection(formatter, childChart),
    ],
  };
}
