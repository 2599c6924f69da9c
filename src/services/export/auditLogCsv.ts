import type { TFunction } from 'i18next';
import { findField } from '../../domain/collections/registry';
import { formatWallTime } from '../../domain/dates';
import type { NamedFile } from '../../domain/files';
import { ADMIN_ROLES } from '../../domain/roles';
import { processInChunks, type ProgressListener } from '../chunks';
import type { AuditEntry } from '../database/audit';
import {
  countAuditEvents,
  isAuditLogPartial,
  readAuditNames,
  readWholeAuditLog,
  type AuditLogRequest,
} from '../database/auditLog';
import type { SqlReader } from '../database/Database';
import { describeAuditAction, getAuditSubjectId, redactAuditEntry } from '../formatting/audit';
import { UserFacingError } from '../formatting/errors';
import { Formatter } from '../formatting/formatter';
import { buildCsvFile, formatCsvRows, type CsvCell } from './csv';

export const MAX_EXPORTED_EVENTS = 50_000;
const COLUMNS = [
  'time',
  'user',
  'device',
  'action',
  'subject',
  'field',
  'oldValue',
  'newValue',
  'status',
  'recordId',
];

/** Translating takes longer than the rest of a row, and a log repeats few labels. */
function cacheTranslations(t: TFunction): TFunction {
  const cache = new Map<string, unknown>();
  return ((...parameters: Parameters<TFunction>) => {
    const key = JSON.stringify(parameters);
    if (!cache.has(key)) {
      cache.set(key, t(...parameters));
    }
    return cache.get(key);
  }) as TFunction;
}

/** One row per changed field, and one for an entry that changes none. */
function buildRows(
  formatter: Formatter,
  entry: AuditEntry,
  names: Map<string, string>,
): CsvCell[][] {
  const { t } = formatter;
  const leadingCells = [
    formatWallTime(entry.at, formatter.settings.timezone),
    entry.userId ? (names.get(entry.userId) ?? t('user.unknown')) : t('user.system'),
    names.get(entry.deviceId ?? ''),
    describeAuditAction(t, entry),
    names.get(getAuditSubjectId(entry) ?? ''),
  ];
  const status = entry.status === 'applied' ? '' : t(`audit.statuses.${entry.status}`);
  // The file leaves the app, so it holds only what an admin may read, whoever exports it.
  const rows = redactAuditEntry(entry, ADMIN_ROLES).changes.flatMap(change => {
    const field = findField(entry.recordType, change.field);
    if (!field) {
      return [];
    }
    const values = [change.oldValue, change.newValue].map(value =>
      value == null ? '' : formatter.formatFieldValue(field, value),
    );
    return [[t(field.labelKey), ...values, change.applied ? status : t('auditLog.notApplied')]];
  });
  return (rows.length > 0 ? rows : [['', '', '', status]]).map(cells => [
    ...leadingCells,
    ...cells,
    entry.recordId,
  ]);
}

/** Every entry that matches the filter, newest first. It refuses rather than leave any out. */
export async function buildAuditLogCsv(
  reader: SqlReader,
  formatter: Formatter,
  request: Omit<AuditLogRequest, 'limit'>,
  onProgress: ProgressListener,
): Promise<NamedFile> {
  const { t } = formatter;
  if (await isAuditLogPartial(reader)) {
    throw new UserFacingError(t('auditLog.partial'));
  }
  const total = await countAuditEvents(reader, request.filter);
  if (total > MAX_EXPORTED_EVENTS) {
    throw new UserFacingError(t('auditLog.tooLarge', { total, limit: MAX_EXPORTED_EVENTS }));
  }
  const entries = await readWholeAuditLog(reader, request);
  const names = await readAuditNames(
    reader,
    entries.flatMap(entry => [entry.userId, entry.deviceId, getAuditSubjectId(entry)]),
  );
  const header = COLUMNS.map(column => t(`auditLog.columns.${column}`, { ...formatter.settings }));
  const cachingFormatter = new Formatter(cacheTranslations(t), formatter.settings);
  const chunks = await processInChunks(
    entries,
    chunk => formatCsvRows(chunk.flatMap(entry => buildRows(cachingFormatter, entry, names))),
    onProgress,
  );
  return buildCsvFile(t('auditLog.title'), [formatCsvRows([header]), ...chunks]);
}
