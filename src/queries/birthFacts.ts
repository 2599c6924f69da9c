import type { BirthFacts } from '../domain/alerts/visits';
import { listAmendedRecords, listRecords, type Chart } from '../domain/chart';
import { deriveChildClientId } from '../domain/labor/ids';
import { useChart } from './records';

/** From the newborn record in the mother's chart, or else from the child's health history. */
export function useBirthFacts(
  chart: Chart,
): BirthFacts & { episodeId?: string; isLoading: boolean } {
  const { id, motherClientId } = chart.client;
  const query = useChart(motherClientId ?? id);
  const newborn = (query.data ? listAmendedRecords(query.data, 'newborns') : []).find(
    candidate =>
      !candidate.isEnteredInError &&
      (candidate.childClientId ?? deriveChildClientId(candidate.id)) === id,
  );
  return {
    isLoading: query.isPending,
    episodeId: newborn?.episodeId,
    birthAt: newborn?.birthAt,
    birthWeightG:
      newborn?.weightG ?? listRecords(chart, 'healthHistories')[0]?.answers?.birthWeightG,
  };
}
