import { findRecord, type Chart } from '../../../domain/chart';
import { findCurrentEpisode } from '../../../domain/episodes';
import {
  CHART_SECTIONS,
  OPT_IN_SECTIONS,
  SECTION_COLLECTIONS,
  filterChartToEpisode,
  hasSectionContent,
  type ChartSection,
} from '../../../domain/export/chartSections';
import { extendChart, findOwnBirth } from '../../database/exportQueries';
import { yieldToInterface } from '../../export/yieldToInterface';
import { describeEpisode } from '../../formatting/episodes';
import { joinParts } from '../../formatting/formatter';
import { writeBirths, writeOwnBirth } from './birthSection';
import { writeLabs, writePregnancies, writeVisits } from './careSections';
import {
  writeBilling,
  writeConfidentialAnswers,
  writeDemographics,
  writeHistory,
  writeMessages,
  writeOtherRecords,
  writePriorPregnancies,
  writeReminders,
} from './clientSections';
import { createPrinter, type PrintContext } from './createPrinter';
import {
  appendFiles,
  listDocumentFiles,
  listLabFiles,
  writeDocumentLists,
  type OmittedFile,
} from './documentSection';
import type { RecordPrinter } from './RecordPrinter';
import { listSafetyFacts } from './safetyFacts';

const SECTION_WRITERS: Record<ChartSection, (printer: RecordPrinter) => void> = {
  demographics: writeDemographics,
  history: writeHistory,
  priorPregnancies: writePriorPregnancies,
  pregnancies: writePregnancies,
  births: writeBirths,
  visits: writeVisits,
  labs: writeLabs,
  billing: writeBilling,
  other: writeOtherRecords,
  confidential: writeConfidentialAnswers,
  messages: writeMessages,
  reminders: writeReminders,
  documents: writeDocumentLists,
};

export interface ChartSelection {
  sections: readonly ChartSection[];
  /** Null for the whole chart. */
  episodeId: string | null;
}

export interface ChartPdf {
  bytes: Uint8Array;
  omittedFiles: OmittedFile[];
}

/** `onProgress` receives a fraction from 0 to 1. */
export async function buildChartPdf(
  context: PrintContext,
  wholeChart: Chart,
  selection: ChartSelection,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<ChartPdf> {
  const { database, formatter } = context;
  const { t, settings } = formatter;
  const isSelected = (section: ChartSection): boolean => selection.sections.includes(section);
  const episode = findRecord(wholeChart, 'episodes', selection.episodeId);
  const extended = await extendChart(
    database,
    wholeChart,
    OPT_IN_SECTIONS.filter(isSelected).flatMap(section => SECTION_COLLECTIONS[section]),
  );
  const chart = episode ? filterChartToEpisode(extended, episode, settings.timezone) : extended;
  const ownBirth = await findOwnBirth(database, chart.client);
  const printer = await createPrinter(context, chart);
  const { writer, today } = printer;
  const sections = CHART_SECTIONS.filter(
    section =>
      isSelected(section) &&
      (hasSectionContent(chart, section) || (section === 'births' && ownBirth)),
  );
  const files = [
    ...(isSelected('labs') ? listLabFiles(chart) : []),
    ...(isSelected('documents') ? listDocumentFiles(chart) : []),
  ];
  let doneCount = 0;
  function reportStep(): Promise<void> {
    doneCount += 1;
    onProgress(doneCount / (sections.length + files.length + 1));
    return yieldToInterface();
  }

  writer.addTitle(joinParts(context.options.title, episode && describeEpisode(formatter, episode)));
  writer.addParagraph(
    t('chartPdf.contents', {
      sections: sections.map(section => t(`chartExport.sections.${section}`)).join('; '),
      timezone: settings.timezone.replace(/_/g, ' '),
    }),
    'label',
  );
  // Risk flags repeat history answers, which an export without the history must not disclose.
  if (isSelected('history')) {
    const currentEpisode = findCurrentEpisode(wholeChart, today, settings.timezone);
    const isCurrentShown = isSelected('pregnancies') && (!episode || episode === currentEpisode);
    writer.addCallout(
      listSafetyFacts(printer.withChart(wholeChart), isCurrentShown ? currentEpisode : undefined),
    );
  }
  for (const section of sections) {
    writer.addHeading(t(`chartExport.sections.${section}`));
    if (section === 'births' && ownBirth) {
      writeOwnBirth(printer.withChart(ownBirth.birth.chart), ownBirth.birth, ownBirth.newborn);
    }
    SECTION_WRITERS[section](printer);
    await reportStep();
  }
  const omittedFiles = await appendFiles(printer, files, context.readFile, reportStep);
  return { bytes: await writer.save(), omittedFiles };
}
