import { findActiveEpisode, listRecords, type Chart } from '../chart';
import type { Instant } from '../dates';
import type { RecordOf } from '../records';

export type DocumentTemplate = RecordOf<'documentTemplates'>;
export type SignedDocument = RecordOf<'signedDocuments'>;

/** How long before a pregnancy is opened its paperwork can have been completed. */
const EARLY_PAPERWORK_MS = 90 * 24 * 60 * 60 * 1000;

/** The collections of a chart that `listOutstandingDocuments` reads. */
export const OUTSTANDING_COLLECTIONS = ['episodes', 'documentRequests', 'signedDocuments'] as const;

export interface OutstandingDocument {
  template: DocumentTemplate;
  /** Set when staff asked this client for it. */
  request?: RecordOf<'documentRequests'>;
}

/**
 * Whether paperwork covers the active pregnancy. Paperwork without an episode belongs to the
 * next pregnancy that is opened, because a new client often completes it first.
 */
export function isPaperworkCurrent(
  chart: Chart,
  { episodeId, completedAt }: { episodeId?: string | null; completedAt: Instant },
): boolean {
  const episode = findActiveEpisode(chart);
  if (!episode || episodeId) {
    return !episode || episodeId === episode.id;
  }
  const hasEpisodeBetween = listRecords(chart, 'episodes').some(
    other => completedAt < other.createdAt && other.createdAt < episode.createdAt,
  );
  const leadMs = Date.parse(episode.createdAt) - Date.parse(completedAt);
  return leadMs <= EARLY_PAPERWORK_MS && !hasEpisodeBetween;
}

/** The documents that the client has yet to sign, in the order of `templates`. */
export function listOutstandingDocuments(
  chart: Chart,
  templates: readonly DocumentTemplate[],
): OutstandingDocument[] {
  const { client } = chart;
  const documents = listRecords(chart, 'signedDocuments');
  const openRequests = listRecords(chart, 'documentRequests').filter(
    request => !documents.some(document => document.requestId === request.id),
  );
  const isDueAtIntake = (template: DocumentTemplate): boolean =>
    template.purpose === 'intake' &&
    !client.isInactive &&
    template.clientTypes.includes(client.type) &&
    !documents.some(
      document => document.templateId === template.id && isPaperworkCurrent(chart, document),
    );
  return templates
    .filter(template => template.active)
    .map(template => ({
      template,
      request: openRequests.find(request => request.templateId === template.id),
    }))
    .filter(({ template, request }) => request || isDueAtIntake(template));
}
