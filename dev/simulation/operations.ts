import { toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildCreate, buildSignOff, buildUpdate, type Mutation } from '../../src/domain/mutations';
import type { Client, CollectionName, RecordOf, Visit } from '../../src/domain/records';
import { planDeletion } from '../../src/services/database/deletion';
import { readRecord } from '../../src/services/database/recordQueries';
import type { HeadlessDevice } from '../harness/HeadlessDevice';
import type { Random } from '../harness/random';

/** Operations choose among the newest few records, so that devices collide often. */
const RECENT_RECORD_COUNT = 12;

/** What the devices were told is saved, to compare with the server afterwards. */
export class Ledger {
  readonly savedValues: string[] = [];
  readonly clientIds: string[] = [];
  readonly visits: { id: string; clientId: string }[] = [];

  /** A text that no other write uses. */
  createValue(): string {
    const value = `value-${this.savedValues.length}`;
    this.savedValues.push(value);
    return value;
  }
}

/** One user at one device. The records that she has open can be out of date when she saves. */
export class SimulatedUser {
  private openClient: Client | null = null;
  private openVisit: Visit | null = null;

  constructor(
    private readonly device: HeadlessDevice,
    private readonly ledger: Ledger,
    private readonly random: Random,
  ) {}

  /** Saves one random change. */
  async performOperation(): Promise<void> {
    if (!this.openClient || this.random.isChosen(0.6)) {
      this.openClient = await this.readRecentRecord('clients');
      this.openVisit = await this.readRecentRecord('visits');
    }
    await this.device.write(...(await this.chooseMutations()));
  }

  /** Ids ascend with time, so the highest are the newest that this device has received. */
  private async readRecentRecord<Name extends CollectionName>(
    collection: Name,
  ): Promise<RecordOf<Name> | null> {
    const { database } = this.device;
    const rows = await database.query<{ id: string }>(
      'SELECT id FROM records WHERE collection = ? AND +is_deleted = 0 ORDER BY id DESC LIMIT ?',
      [collection, RECENT_RECORD_COUNT * (this.random.isChosen(0.5) ? 1 : 5)],
    );
    return rows.length > 0 ? readRecord(database, collection, this.random.pickItem(rows).id) : null;
  }

  private async chooseMutations(): Promise<Mutation[]> {
    const { openClient: client, openVisit: visit, ledger, random } = this;
    const percentile = random.getInteger(0, 99);
    if (!client || percentile < 3) {
      const creation = buildCreate('clients', { type: 'prenatal', lastName: ledger.createValue() });
      ledger.clientIds.push(creation.recordId);
      return [creation];
    }
    if (percentile < 20) {
      return [
        buildUpdate('clients', client, {
          [random.pickItem(['phone', 'email', 'firstName'])]: ledger.createValue(),
        }),
      ];
    }
    if (!visit || percentile < 32) {
      return [this.createVisit(client)];
    }
    if (visit.signedOff) {
      return [
        buildCreate('addenda', {
          recordType: 'visits',
          recordId: visit.id,
          kind: 'note',
          text: ledger.createValue(),
        }),
      ];
    }
    if (percentile < 40) {
      const signedVisit = { ...visit, fields: { ...visit.fields, notes: ledger.createValue() } };
      return [buildSignOff('visits', signedVisit)];
    }
    if (percentile < 47) {
      const plan = await (percentile < 45
        ? planDeletion(this.device.database, 'visits', visit)
        : planDeletion(this.device.database, 'clients', client));
      if (!plan.isBlocked) {
        return plan.mutations;
      }
    }
    const fields = { [random.pickItem(['notes', 'topicsDiscussed'])]: ledger.createValue() };
    const vitals = random.isChosen(0.5)
      ? { bpSys: random.getInteger(100, 160) }
      : { pulse: random.getInteger(60, 100) };
    return [buildUpdate('visits', visit, { fields, vitals })];
  }

  /** Sometimes reuses an id, as two devices do when both derive that of a singleton. */
  private createVisit(client: Client): Mutation {
    const { ledger, random } = this;
    const reused = random.isChosen(0.3)
      ? ledger.visits.slice(-100).find(visit => visit.clientId === client.id)
      : undefined;
    const id = reused?.id ?? createId();
    if (!reused) {
      ledger.visits.push({ id, clientId: client.id });
    }
    const values = {
      clientId: client.id,
      date: toInstant(Date.now()),
      vitals: { bpSys: 120, bpDia: 80 },
      fields: { notes: ledger.createValue() },
    };
    return buildCreate('visits', { ...values, kind: 'prenatal' }, id);
  }
}
