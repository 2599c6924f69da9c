import { findActiveEpisode, findRecord, listRecords, type Chart } from '../chart';
import { deriveHealthHistoryId } from '../collections/history/healthHistories';
import type { Instant } from '../dates';
import { deriveId } from '../ids';
import { buildCreate, buildUpdate, type Mutation } from '../mutations';
import type { PatchOf, RecordOf } from '../records';
import { ENTRY_LISTS } from './historySteps';
import type { HistoryUpdate, IntakeEntry, NewEntry } from './intake';
import { isPaperworkCurrent, type OutstandingDocument } from './outstanding';

export function findHealthHistory(chart: Chart): RecordOf<'healthHistories'> | undefined {
  return findRecord(chart, 'healthHistories', deriveHealthHistoryId(chart.client.id));
}

/** A review by staff covers a new pregnancy as well as the client's own does. */
export function isHistoryDue(chart: Chart): boolean {
  const history = findHealthHistory(chart);
  return ![history?.completedAt, history?.reviewedAt].some(
    completedAt => completedAt && isPaperworkCurrent(chart, { completedAt }),
  );
}

export function listIntakeEntries(chart: Chart): IntakeEntry[] {
  const medications = listRecords(chart, 'medications').filter(({ isStopped }) => !isStopped);
  return [
    ...listRecords(chart, 'allergies').map(({ id, substance }): IntakeEntry => ({
      id,
      collection: 'allergies',
      title: substance,
    })),
    ...medications.map(({ id, name }): IntakeEntry => ({
      id,
      collection: 'medications',
      title: name,
    })),
    ...listRecords(chart, 'priorPregnancies').map(({ id, year }): IntakeEntry => ({
      id,
      collection: 'priorPregnancies',
      title: year?.toString(),
    })),
  ];
}

/** A changed answer withdraws the staff's review, which did not cover it. */
export function buildHistoryMutations(
  chart: Chart,
  { details, answers, isComplete }: HistoryUpdate,
  now: Instant,
): Mutation[] {
  const { client } = chart;
  const mutations: Mutation[] = details ? [buildUpdate('clients', client, details)] : [];
  if (answers || isComplete) {
    const history = findHealthHistory(chart);
    const patch: PatchOf<'healthHistories'> = {
      answers: answers ?? undefined,
      source: 'kiosk',
      reviewedAt: null,
      completedAt: isComplete ? now : undefined,
    };
    mutations.push(
      history
        ? buildUpdate('healthHistories', history, patch)
        : buildCreate(
            'healthHistories',
            { ...patch, clientId: client.id },
            deriveHealthHistoryId(client.id),
          ),
    );
  }
  return mutations;
}

export function buildEntryMutations(
  { client }: Chart,
  { id, collection, values }: NewEntry,
): Mutation[] {
  const { noneFlag } = ENTRY_LISTS[collection];
  return [
    buildCreate(collection, { ...values, clientId: client.id, source: 'kiosk' }, id),
    ...(noneFlag && client[noneFlag]
      ? [buildUpdate('clients', client, { [noneFlag]: false })]
      : []),
  ];
}

/** Resolves an outstanding document, for the active pregnancy if there is one. */
export function buildSignedDocument(
  chart: Chart,
  {
    template,
    request,
  }: { template: { id: string; name: string } } & Pick<OutstandingDocument, 'request'>,
  values: PatchOf<'signedDocuments'>,
): Mutation {
  return buildCreate('signedDocuments', {
    ...values,
    clientId: chart.client.id,
    episodeId: findActiveEpisode(chart)?.id,
    templateId: template.id,
    requestId: request?.id,
    name: template.name,
  });
}

/** The id is derived, so that two devices that ask for the same signature make one request. */
export function buildDocumentRequest(chart: Chart, templateId: string): Mutation {
  const clientId = chart.client.id;
  const getId = (requestIndex: number): string =>
    deriveId(clientId, `documentRequest:${templateId}:${requestIndex}`);
  let index = 0;
  while (findRecord(chart, 'documentRequests', getId(index))) {
    index += 1;
  }
  return buildCreate('documentRequests', { clientId, templateId }, getId(index));
}
