import { formatCalendarDate } from '../../domain/dates';
import type { DateRange } from '../../domain/reports/range';
import { UNRECORDED } from '../../domain/reports/report';
import { roundTo } from '../../domain/units';
import type { Formatter } from '../../services/formatting/formatter';

export const NO_RATE = '—';

export function formatShare(share: number | null, precision = 0): string {
  return share === null ? NO_RATE : `${roundTo(share * 100, precision)}%`;
}

export function formatRange(formatter: Formatter, { from, to }: DateRange): string {
  return formatter.t('reports.range.label', {
    from: formatter.formatDate(from),
    to: formatter.formatDate(to),
  });
}

/** `period` is `YYYY` or `YYYY-MM`. */
export function formatPeriod(period: string, monthPattern: string): string {
  return period.includes('-') ? formatCalendarDate(`${period}-01`, monthPattern) : period;
}

/** The name of a figure inside its breakdown. */
export function formatCategory({ t }: Formatter, figureKey: string): string {
  const [name, category] = figureKey.split('.');
  if (name === 'period') {
    return formatPeriod(category, 'MMMM YYYY');
  }
  return t(category === UNRECORDED ? 'reports.unrecorded' : `reports.breakdowns.${figureKey}`);
}

/** The name of a figure on its own. */
export function formatFigureTitle(formatter: Formatter, figureKey: string): string {
  const { t } = formatter;
  const [name, category] = figureKey.split('.');
  return category === undefined
    ? t(`reports.totals.${name}`)
    : t('format.labelledValue', {
        label: t(`reports.breakdowns.${name}.title`),
        value: formatCategory(formatter, figureKey),
      });
}
