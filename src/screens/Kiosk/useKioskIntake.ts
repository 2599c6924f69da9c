import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { findRecord, type Chart } from '../../domain/chart';
import { toInstant } from '../../domain/dates';
import { PDF_TYPE, buildFileName, buildNewFile } from '../../domain/files';
import { buildDelete } from '../../domain/mutations';
import {
  buildEntryMutations,
  buildHistoryMutations,
  buildSignedDocument,
  findHealthHistory,
  listIntakeEntries,
} from '../../domain/paperwork/chartIntake';
import type { Intake, IntakeActions } from '../../domain/paperwork/intake';
import { listOutstandingDocuments } from '../../domain/paperwork/outstanding';
import { i18n } from '../../locales/i18n';
import { usePractice } from '../../queries/practice';
import { useLocalQuery } from '../../queries/useLocalQuery';
import {
  LOCAL_STATE_TOPIC,
  readLocalState,
  writeLocalState,
} from '../../services/database/localState';
import {
  CHART_COLLECTIONS,
  readChart,
  readRecord,
  readRecords,
} from '../../services/database/recordQueries';
import { UserFacingError } from '../../services/formatting/errors';
import type { Kiosk } from '../../services/session/kiosk';

function getStepKey(clientId: string): string {
  return `historyStep:${clientId}`;
}

/** Null when the client was deleted. */
export function useKioskIntake(kiosk: Kiosk): UseQueryResult<Intake | null> {
  const practiceName = usePractice().name;
  const stepKey = getStepKey(kiosk.clientId);
  return useLocalQuery({
    key: ['kioskIntake', kiosk],
    topics: [...CHART_COLLECTIONS, `${LOCAL_STATE_TOPIC}:${stepKey}`],
    async read(database): Promise<Intake | null> {
      const chart = await readChart(database, kiosk.clientId);
      if (!chart) {
        return null;
      }
      const history = findHealthHistory(chart);
      const templates = await readRecords(database, 'documentTemplates');
      return {
        practiceName,
        client: chart.client,
        answers: history?.answers ?? {},
        entries: listIntakeEntries(chart),
        isHistoryDue: kiosk.includesHistory && (history?.completedAt ?? '') < kiosk.startedAt,
        historyStepIndex: (await readLocalState<number>(database, stepKey)) ?? 0,
        templates: listOutstandingDocuments(chart, templates)
          .map(({ template }) => template)
          .filter(({ id }) => id === (kiosk.templateId ?? id)),
      };
    },
  });
}

function requireRecord<Item>(record: Item | null): Item {
  if (record === null) {
    throw new UserFacingError(i18n.t('record.missingMessage'));
  }
  return record;
}

/** Writes to the local database, so the whole intake works offline. */
export function useKioskActions(clientId: string): IntakeActions {
  const { clock, calculateSha256 } = useServices();
  const workspace = useWorkspace();
  const { database } = workspace;
  const loadChart = async (): Promise<Chart> => requireRecord(await readChart(database, clientId));

  return {
    async saveHistory(update) {
      const mutations = buildHistoryMutations(await loadChart(), update, toInstant(clock.now()));
      await workspace.write(mutations, async transaction => {
        if (update.stepIndex != null) {
          await writeLocalState(transaction, getStepKey(clientId), update.stepIndex);
        }
      });
    },
    async addEntry(entry) {
      await workspace.write(buildEntryMutations(await loadChart(), entry));
      return entry.id;
    },
    async removeEntry({ collection, id }) {
      const record = findRecord(await loadChart(), collection, id);
      await workspace.write(record ? [buildDelete(collection, record)] : []);
    },
    async loadTemplateFile({ id }) {
      const template = requireRecord(await readRecord(database, 'documentTemplates', id));
      return workspace.readFile(template.fileId);
    },
    async saveSigning({ template, bytes, signerName, completedAt, values }) {
      const chart = await loadChart();
      const request = listOutstandingDocuments(
        chart,
        await readRecords(database, 'documentTemplates'),
      ).find(outstanding => outstanding.template.id === template.id)?.request;
      const name = buildFileName(template.name, 'pdf');
      const file = buildNewFile({ name, contentType: PDF_TYPE, bytes }, clientId);
      const evidence = { fileId: file.id, sha256: await calculateSha256(bytes) };
      const document = buildSignedDocument(
        chart,
        { template, request },
        { outcome: 'signed', source: 'kiosk', signerName, completedAt, values, ...evidence },
      );
      await workspace.writeWithFiles([file], [document]);
    },
  };
}
