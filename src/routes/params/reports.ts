import type { DateRange } from '../../domain/reports/range';

export const REPORTS_ROUTES = { reports: 'Reports', reportEpisodes: 'ReportEpisodes' } as const;

export type ReportsStackParams = {
  ReportEpisodes: DateRange & { figureKey: string };
};

export type ReportsTabParams = {
  Reports: undefined;
};
