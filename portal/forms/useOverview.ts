import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { ENTRY_LISTS } from '../../src/domain/paperwork/historySteps';
import type { Intake, IntakeActions } from '../../src/domain/paperwork/intake';
import { applyPathValues, flattenDocument } from '../../src/domain/paths';
import type { ApiClient } from '../../src/services/api/client';
import {
  deleteEntry,
  downloadPdf,
  fetchOverview,
  sendEntry,
  sendHistoryUpdate,
  sendSigning,
  type Overview,
} from '../services/intakeApi';

const OVERVIEW_KEY = ['overview'];

export function useOverview(api: ApiClient): UseQueryResult<Overview> {
  return useQuery({ queryKey: OVERVIEW_KEY, queryFn: () => fetchOverview(api) });
}

/** Sends each change to the server, then applies it to the loaded overview. */
export function usePortalActions(api: ApiClient): IntakeActions {
  const queryClient = useQueryClient();

  async function updateIntake(getChanges: (intake: Intake) => Partial<Intake>): Promise<void> {
    await queryClient.cancelQueries({ queryKey: OVERVIEW_KEY });
    queryClient.setQueryData<Overview>(
      OVERVIEW_KEY,
      overview =>
        overview && { ...overview, intake: { ...overview.intake, ...getChanges(overview.intake) } },
    );
  }

  return {
    async saveHistory(update) {
      await sendHistoryUpdate(api, update);
      await updateIntake(intake => ({
        client: applyPathValues(intake.client, flattenDocument(update.details ?? {})),
        answers: { ...intake.answers, ...update.answers },
        historyStepIndex: update.stepIndex ?? intake.historyStepIndex,
        isHistoryDue: intake.isHistoryDue && !update.isComplete,
      }));
    },
    async addEntry(entry) {
      const id = await sendEntry(api, entry);
      const { collection } = entry;
      const { titlePath, noneFlag } = ENTRY_LISTS[collection];
      const title = entry.values[titlePath]?.toString();
      await updateIntake(({ client, entries }) => ({
        client: noneFlag ? { ...client, [noneFlag]: false } : client,
        entries: [...entries.filter(other => other.id !== id), { id, collection, title }],
      }));
      return id;
    },
    async removeEntry(entry) {
      await deleteEntry(api, entry);
      await updateIntake(({ entries }) => ({
        entries: entries.filter(({ id }) => id !== entry.id),
      }));
    },
    loadTemplateFile: template => downloadPdf(api, 'templates', template.id),
    async saveSigning(signing) {
      await sendSigning(api, signing);
      await updateIntake(({ templates }) => ({
        templates: templates.filter(({ id }) => id !== signing.template.id),
      }));
    },
  };
}
