import { isJsonObject } from '../../domain/paths';
import type { JsonObject } from '../../domain/records';
import charting from './charting.json';
import clients from './clients.json';
import common from './common.json';
import session from './session.json';
import sync from './sync.json';

const CATALOGS: JsonObject[] = [common, session, sync, clients, charting];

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
