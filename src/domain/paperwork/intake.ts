import type { PathValues } from '../paths';
import type { Schemas } from '../records';
import type { BoxAnswers } from './answers';

/** Everything that the kiosk and the portal may show a client. */
export type Intake = Schemas['Intake'];
export type IntakeClient = Schemas['IntakeClient'];
export type IntakeEntry = Schemas['IntakeEntry'];
export type IntakeTemplate = Schemas['IntakeTemplate'];
export type EntryCollection = IntakeEntry['collection'];
export type HistoryUpdate = Schemas['HistoryUpdate'];

export interface NewEntry {
  /** Stays the same when a failed save is repeated. */
  id: string;
  collection: EntryCollection;
  values: PathValues;
}

export interface Signing extends Omit<Schemas['SigningRequest'], 'templateId'> {
  template: IntakeTemplate;
  completedAt: string;
  /** The flattened PDF. */
  bytes: Uint8Array;
}

/** The input of a document that is not finished. */
export interface SigningDraft {
  templateId: string;
  answers: BoxAnswers;
  signerName: string;
}

/** Where a client's input goes: the local database in the kiosk, the server in the portal. */
export interface IntakeActions {
  saveHistory(update: HistoryUpdate): Promise<void>;
  /** Resolves to the id of the stored entry. */
  addEntry(entry: NewEntry): Promise<string>;
  removeEntry(entry: IntakeEntry): Promise<void>;
  loadTemplateFile(template: IntakeTemplate): Promise<Uint8Array>;
  saveSigning(signing: Signing): Promise<void>;
}

export function getGreetingName(client: IntakeClient): string {
  return client.preferredName || client.firstName || client.lastName;
}
