import { isJsonObject } from '../../domain/paths';
import type { JsonObject } from '../../domain/records';
import charting from './charting.json';
import clients from './clients.json';
import common from './common.json';
import session from './session.json';
import sync from './sync.json';
import billing from './billing.json';
import files from './files.json';
import history from './history.json';
import labor from './labor.json';
import labs from './labs.json';
import messaging from './messaging.json';
import paperwork from './paperwork.json';
import practice from './practice.json';
import reminders from './reminders.json';
import reports from './reports.json';

const CATALOGS: JsonObject[] = [
  common,
  session,
  sync,
  clients,
  charting,
  reminders,
  messaging,
  labs,
  billing,
  reports,
  history,
  labor,
  files,
  paperwork,
  practice,
];

/** Several areas add keys under one prefix, such as `errors` and `findings`. */
function mergeCatalogs(target: JsonObject, source: JsonObject): JsonObject {
  const merged = { ...target };
  for (const [key, value] of Object.entries(source)) {
    const existing = merged[key];
    merged[key] =
      isJsonObject(existing) && isJsonObject(value) ? mergeCatalogs(existing, value) : value;
  }
  return merged;
}

export const ENGLISH = CATALOGS.reduce(mergeCatalogs);
