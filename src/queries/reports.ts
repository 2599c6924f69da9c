import type { UseQueryResult } from '@tanstack/react-query';
import { useRegionalSettings } from '../contexts/RegionalContext';
import type { DateRange } from '../domain/reports/range';
import { buildReport, type Report } from '../domain/reports/report';
import { REPORT_TOPICS, readReportEpisodes } from '../services/database/reportQueries';
import { useLocalQuery } from './useLocalQuery';

export function useReport({ from, to }: DateRange): UseQueryResult<Report> {
  const { timezone } = useRegionalSettings();
  return useLocalQuery({
    key: ['report', from, to, timezone],
    topics: REPORT_TOPICS,
    async read(database) {
      const request = { from, to, timezone, entryKinds: ['bloodLoss'] } as const;
      return buildReport(await readReportEpisodes(database, request), request, timezone);
    },
  });
}
