import type { Instant } from '../dates';
import { createId } from '../ids';
import { buildCommand, buildUpdate, type Command, type RecordMutation } from '../mutations';
import type { LabReport } from './types';

export const LAB_CHECK_PATH = '/labs/checks';
export const LAB_ASSIGNMENT_PATH = '/labs/assignments';
/** The server's LAB_CLIENT_ID_LENGTH. */
const LAB_CLIENT_ID_LENGTH = 12;
const ORDER_NUMBER_LENGTH = 10;

/** The end of an id is random, whereas its start is the time of creation. */
function shortenId(id: string, length: number): string {
  return id.replace(/-/g, '').slice(-length).toUpperCase();
}

/** The client's id as the requisition prints it, short enough for a lab's system. */
export function getLabClientId(clientId: string): string {
  return shortenId(clientId, LAB_CLIENT_ID_LENGTH);
}

/** Random, because devices number their orders offline. */
export function createOrderNumber(): string {
  return shortenId(createId(), ORDER_NUMBER_LENGTH);
}

export function buildLabCheck(): Command {
  return buildCommand({ path: LAB_CHECK_PATH, labelKey: 'labCheck.name', body: {} });
}

/** The server moves the report with all its results. Null returns it to the review inbox. */
export function buildLabAssignment(report: LabReport, clientId: string | null): Command {
  return buildCommand({
    path: LAB_ASSIGNMENT_PATH,
    labelKey: 'labReport.assignment',
    body: { reportId: report.id, clientId },
    clientId: clientId ?? report.clientId ?? undefined,
  });
}

/** Covers the revision on screen, and no later one. */
export function buildLabReview(report: LabReport, userId: string, now: Instant): RecordMutation {
  return buildUpdate('labReports', report, {
    reviewedRevision: report.revision,
    reviewedAt: now,
    reviewedBy: userId,
  });
}
