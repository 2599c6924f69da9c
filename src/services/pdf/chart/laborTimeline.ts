import { assessEntry } from '../../../domain/alerts/labor';
import type { BirthChart } from '../../../domain/labor/birthChart';
import {
  isAddedAfterSignOff,
  isLateEntry,
  type TimelineItem,
} from '../../../domain/labor/timeline';
import { getBabyLetter, type AmendedEntry } from '../../../domain/labor/types';
import { flattenDocument } from '../../../domain/paths';
import { describeCriticalEvent } from '../../formatting/criticalEvents';
import { joinParts } from '../../formatting/formatter';
import { describeEntry, formatBabyLabel, formatTransferTitle } from '../../formatting/labor';
import type { TableCell } from '../DocumentWriter';
import { flagCell, type RecordPrinter } from './RecordPrinter';

function buildEntryCell(printer: RecordPrinter, birth: BirthChart, entry: AmendedEntry): TableCell {
  const { title, detail } = describeEntry(printer.formatter, birth, entry);
  if (entry.isEnteredInError) {
    return joinParts(printer.formatter.t('chartPdf.inErrorMark'), title, detail);
  }
  const isFlagged =
    entry.kind === 'emergency' || assessEntry(flattenDocument(entry), birth).length > 0;
  return flagCell(joinParts(title, detail), isFlagged);
}

/** The item's kind and text. */
function buildItemCells(
  printer: RecordPrinter,
  birth: BirthChart,
  item: TimelineItem,
): TableCell[] {
  const { formatter } = printer;
  const { t } = formatter;
  switch (item.type) {
    case 'entry':
      return [
        printer.formatValue('laborEntries', item.record, 'kind') ?? '',
        buildEntryCell(printer, birth, item.record),
      ];
    case 'birth':
      return [
        t('chartPdf.stages.birth'),
        t('labor.bornTitle', {
          baby: formatBabyLabel(formatter, birth, getBabyLetter(item.record)),
        }),
      ];
    case 'transfer':
      return [
        t('transfer.name'),
        joinParts(formatTransferTitle(formatter, birth, item.record), item.record.reason),
      ];
    case 'criticalEvent': {
      const { birthOrder, notes } = item.record;
      const baby = birthOrder && formatBabyLabel(formatter, birth, getBabyLetter({ birthOrder }));
      const text = joinParts(baby || null, describeCriticalEvent(formatter, item.record), notes);
      return [t('criticalEvent.name'), flagCell(text, true)];
    }
  }
}

function listEntryNotes(printer: RecordPrinter, birth: BirthChart, entry: AmendedEntry): string[] {
  const { formatter } = printer;
  const timing = joinParts(
    isLateEntry(entry.at, entry.createdAt) &&
      formatter.t('chartPdf.lateEntry', { time: formatter.formatDateTime(entry.createdAt) }),
    birth.labor && isAddedAfterSignOff(birth.labor, entry) && formatter.t('chartPdf.afterSignOff'),
  );
  return [timing, ...printer.describeAddenda('laborEntries', entry)].filter(Boolean);
}

/** `items` are oldest first. */
export function writeTimeline(
  printer: RecordPrinter,
  birth: BirthChart,
  items: readonly TimelineItem[],
): void {
  const { formatter, writer } = printer;
  const { t } = formatter;
  if (items.length === 0) {
    return;
  }
  writer.addSubheading(t('chartPdf.timeline'));
  writer.addTable({
    columns: [
      { label: t('chartPdf.columns.time'), weight: 1.05 },
      { label: t('chartPdf.columns.kind'), weight: 1.15 },
      { label: t('chartPdf.columns.entry'), weight: 3.6 },
      { label: t('chartPdf.columns.author'), weight: 1.1 },
    ],
    rows: items.map(item => ({
      cells: [
        `${formatter.formatShortDay(item.at)}, ${formatter.formatTime(item.at)}`,
        ...buildItemCells(printer, birth, item),
        printer.getName(item.record.createdBy),
      ],
      notes: item.type === 'entry' ? listEntryNotes(printer, birth, item.record) : [],
    })),
  });
}
