import { CLAIM_PATHS, applyQueuedCommands } from '../../domain/billing/claims';
import { AGE_LIMIT_DAYS, ageBalance } from '../../domain/billing/ledger';
import type {
  BillingAccount,
  BillingSetup,
  Claim,
  Party,
  ServiceKind,
} from '../../domain/billing/types';
import { listRecords } from '../../domain/chart';
import { addDays, findInstants, type CalendarDate, type Instant } from '../../domain/dates';
import { getFullName } from '../../domain/names';
import type { Client } from '../../domain/records';
import type { SqlReader } from './Database';
import { readOutboxItems, type OutboxItem } from './outbox';
import { parseRecord, readChart, readRecords, type DocumentRow } from './recordQueries';

export async function readBillingSetup(reader: SqlReader): Promise<BillingSetup> {
  const [[profile], providers, payers, fees, users] = await Promise.all([
    readRecords(reader, 'billingProfiles'),
    readRecords(reader, 'billingProviders'),
    readRecords(reader, 'payers'),
    readRecords(reader, 'fees'),
    readRecords(reader, 'users'),
  ]);
  return { profile, providers, payers, fees, users };
}

function readPendingCommands(reader: SqlReader): Promise<OutboxItem[]> {
  return readOutboxItems(
    reader,
    "state = 'pending' AND collection IN (?, ?, ?) ORDER BY sequence",
    Object.values(CLAIM_PATHS),
  );
}

export async function readBillingAccount(
  reader: SqlReader,
  clientId: string,
): Promise<BillingAccount | null> {
  // Queued together, so that no commit falls between the claims and their pending commands.
  const [chart, commands, setup] = await Promise.all([
    readChart(reader, clientId),
    readPendingCommands(reader),
    readBillingSetup(reader),
  ]);
  const motherId = chart?.client.motherClientId;
  return (
    chart && {
      chart,
      motherChart: motherId ? await readChart(reader, motherId) : null,
      setup,
      claims: applyQueuedCommands(listRecords(chart, 'claims'), commands),
    }
  );
}

interface NameColumns {
  firstName: string | null;
  lastName: string;
}

const NAME_COLUMNS = `client.document ->> 'firstName' AS firstName,
  client.document ->> 'lastName' AS lastName`;

function joinClient(clientIdColumn: string): string {
  return `CROSS JOIN records AS client
    ON client.collection = 'clients' AND client.id = ${clientIdColumn} AND client.is_deleted = 0`;
}

function buildUncharged(statusCondition: string): string {
  return `source.is_deleted = 0 AND NOT EXISTS (
    SELECT 1 FROM records AS charge INDEXED BY records_by_parent
    WHERE charge.parent_id = source.id AND charge.collection = 'charges'
      AND charge.status ${statusCondition})`;
}

export interface UnbilledClient {
  clientId: string;
  name: string;
  payer: Client['payer'];
  serviceKinds: ServiceKind[];
  serviceCount: number;
  latestAt: Instant;
}

/** The clients with charted care that has no charge and no package, most recent first. */
export async function readUnbilledServices(reader: SqlReader): Promise<UnbilledClient[]> {
  const isAttended = "source.document ->> 'isAttendedElsewhere' IS NOT 1";
  const rows = await reader.query<
    NameColumns & Omit<UnbilledClient, 'name' | 'serviceKinds'> & { kinds: string }
  >(
    `WITH services AS MATERIALIZED (
       SELECT id, client_id, parent_id, sort_key, document ->> 'kind' AS kind FROM records AS source
       WHERE collection = 'visits' AND ${buildUncharged("!= 'voided'")}
       UNION ALL
       SELECT id, client_id, parent_id, sort_key, 'labor' FROM records AS source
       WHERE collection = 'labors' AND status != 'active' AND ${buildUncharged("= 'labor'")}
       UNION ALL
       SELECT id, client_id, parent_id, sort_key, 'birth' FROM records AS source
       WHERE collection = 'newborns' AND ${buildUncharged("= 'birth'")} AND ${isAttended}
       UNION ALL
       SELECT id, document ->> 'childClientId', parent_id, sort_key, 'newborn' FROM records AS source
       WHERE collection = 'newborns' AND ${buildUncharged("= 'newborn'")} AND ${isAttended}
     ), covered AS MATERIALIZED (
       SELECT package.parent_id || kind.value AS key
       FROM records AS package, json_each(package.document, '$.coveredServices') AS kind
       WHERE package.collection = 'charges' AND package.status = 'other' AND kind.value IS NOT NULL
     ), in_error AS MATERIALIZED (
       SELECT parent_id FROM records
       WHERE collection = 'addenda' AND parent_id IS NOT NULL
         AND document ->> 'kind' = 'enteredInError'
     ), totals AS MATERIALIZED (
       SELECT client_id, json_group_array(DISTINCT kind) AS kinds, count(*) AS serviceCount,
         max(sort_key) AS latestAt
       FROM services
       WHERE id NOT IN in_error AND ((parent_id || kind IN covered) IS NOT 1 OR client_id IN (
         SELECT id FROM records WHERE collection = 'clients' AND document ->> 'payer' = 'insurance'))
       GROUP BY client_id
     )
     SELECT client.id AS clientId, ${NAME_COLUMNS}, client.document ->> 'payer' AS payer,
       kinds, serviceCount, latestAt
     FROM totals ${joinClient('totals.client_id')} ORDER BY latestAt DESC`,
  );
  return rows.map(row => ({
    clientId: row.clientId,
    name: getFullName(row),
    payer: row.payer,
    serviceKinds: JSON.parse(row.kinds),
    serviceCount: row.serviceCount,
    latestAt: row.latestAt,
  }));
}

export interface AgedBalance {
  clientId: string;
  name: string;
  party: Party;
  balanceCents: number;
  /** One amount per age group, newest first. */
  agedCents: number[];
}

/** Every balance other than zero, largest first. */
export async function readAgedBalances(
  reader: SqlReader,
  today: CalendarDate,
  timezone: string,
): Promise<AgedBalance[]> {
  const firstDates = AGE_LIMIT_DAYS.map(dayCount => addDays(today, -dayCount));
  const firstInstants = firstDates.map(date => findInstants(date, '00:00', timezone)[0] ?? date);
  const ageIndex = AGE_LIMIT_DAYS.map(() => '(sort_key < ?)').join(' + ');
  const debitSums = [...AGE_LIMIT_DAYS, Infinity].map(
    (_, index) => `sum(iif(age_index = ${index} AND cents > 0, cents, 0))`,
  );
  const rows = await reader.query<
    NameColumns & Pick<AgedBalance, 'clientId' | 'party' | 'balanceCents'> & { debits: string }
  >(
    `WITH entries AS MATERIALIZED (
       SELECT client_id, coalesce(document ->> 'party', 'client') AS party,
         document ->> 'kind' AS kind, document ->> 'amountCents' AS cents, ${ageIndex} AS age_index
       FROM records WHERE collection = 'payments' AND status = 'posted'
     ), changes AS (
       SELECT client_id, party, iif(kind = 'refund', cents, -cents) AS cents, age_index FROM entries
       UNION ALL
       SELECT client_id, iif(party = 'client', 'insurer', 'client'), cents, age_index FROM entries
       WHERE kind = 'transfer'
       UNION ALL
       SELECT client_id, coalesce(document ->> 'party', 'client'), document ->> 'amountCents',
         ${ageIndex}
       FROM records WHERE collection = 'charges' AND status != 'voided'
     ), balances AS MATERIALIZED (
       SELECT client_id, party, sum(cents) AS total, json_array(${debitSums.join(', ')}) AS debits
       FROM changes GROUP BY client_id, party HAVING total != 0
     )
     SELECT client.id AS clientId, ${NAME_COLUMNS}, party, total AS balanceCents, debits
     FROM balances ${joinClient('balances.client_id')} ORDER BY total DESC, client.sort_key`,
    [...firstInstants, ...firstDates],
  );
  return rows.map(row => ({
    clientId: row.clientId,
    name: getFullName(row),
    party: row.party,
    balanceCents: row.balanceCents,
    agedCents: ageBalance(row.balanceCents, JSON.parse(row.debits)),
  }));
}

export interface ClaimListEntry {
  claim: Claim;
  clientName: string;
  /** The total of the charges that the claim names now. */
  chargeCents: number;
}

/** Newest first. */
export async function readClaimList(
  reader: SqlReader,
  status: string,
  limit: number,
): Promise<ClaimListEntry[]> {
  const rows = await reader.query<DocumentRow & NameColumns & { chargeCents: number }>(
    `SELECT claim.document, claim.sync_state, ${NAME_COLUMNS},
       (SELECT coalesce(sum(charge.document ->> 'amountCents'), 0)
        FROM json_each(claim.document, '$.chargeIds') AS item CROSS JOIN records AS charge
        ON charge.collection = 'charges' AND charge.id = item.value AND +charge.status != 'voided'
       ) AS chargeCents
     FROM records AS claim ${joinClient('claim.client_id')}
     WHERE claim.collection = 'claims' AND claim.status = ? AND claim.is_deleted = 0
     ORDER BY claim.sort_key DESC LIMIT ?`,
    [status, limit],
  );
  const claims = applyQueuedCommands(
    rows.map(parseRecord<'claims'>),
    await readPendingCommands(reader),
  );
  return rows.map((row, index) => ({
    claim: claims[index],
    clientName: getFullName(row),
    chargeCents: row.chargeCents,
  }));
}

export async function countClaimsByStatus(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.query<{ status: string; total: number }>(
    `SELECT status, count(*) AS total FROM records
     WHERE collection = 'claims' AND is_deleted = 0 GROUP BY status`,
  );
  return Object.fromEntries(rows.map(row => [row.status, row.total]));
}
