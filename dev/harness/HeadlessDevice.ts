import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import type { Mutation } from '../../src/domain/mutations';
import type { CollectionName, RecordOf } from '../../src/domain/records';
import { logIn, selectPractice } from '../../src/services/api/auth';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import type { Database } from '../../src/services/database/Database';
import { writeMutations } from '../../src/services/database/localWrites';
import { openDatabase } from '../../src/services/database/openDatabase';
import { readRecord } from '../../src/services/database/recordQueries';
import { networkTransport } from '../../src/services/platform/networkTransport';
import type { ApiTransport } from '../../src/services/platform/types';
import { runSync } from '../../src/services/sync/runSync';
import { SyncScheduler } from '../../src/services/sync/SyncScheduler';
import { createNodeSqlDriver } from '../fakes/nodeSql';
import type { PracticeLogins } from './RealServer';

export type Interceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const PASS_THROUGH: Interceptor = (_, send) => send();

interface ServerAddress {
  url: string;
  /** Holds the device's database file. */
  directory: string;
}

/** The app's database and sync code on a SQLite file, without screens. */
export class HeadlessDevice {
  intercept = PASS_THROUGH;
  isSocketSilent = false;
  socketFrameCount = 0;
  clockSkewMs = 0;
  readonly clock = { now: () => Date.now() + this.clockSkewMs };
  database!: Database;
  api!: ApiClient;
  userId = '';
  deviceId = '';
  token = '';

  private readonly transport: ApiTransport = {
    openSocket: (url, handlers) =>
      networkTransport.openSocket(url, {
        ...handlers,
        onMessage: text => {
          this.socketFrameCount += 1;
          if (!this.isSocketSilent) {
            handlers.onMessage(text);
          }
        },
      }),
    sendRequest: request => this.intercept(request, () => networkTransport.sendRequest(request)),
  };

  private constructor(
    private readonly server: ServerAddress,
    readonly practice: PracticeLogins,
    readonly deviceKey: string,
  ) {}

  static async create(
    server: ServerAddress,
    practice: PracticeLogins,
    login: keyof PracticeLogins['emails'] = 'owner',
    deviceKey: string = createId(),
  ): Promise<HeadlessDevice> {
    const device = new HeadlessDevice(server, practice, deviceKey);
    await device.open();
    await device.signIn(login);
    return device;
  }

  get databaseName(): string {
    return `${this.deviceKey}.db`;
  }

  async signIn(login: keyof PracticeLogins['emails']): Promise<void> {
    const { id, emails, password } = this.practice;
    const createClient = (token?: string): ApiClient =>
      createApiClient(this.transport, this.server.url, token);
    const { token } = await logIn(createClient(), {
      email: emails[login],
      password,
      deviceKey: this.deviceKey,
      deviceLabel: 'Headless',
    });
    ({
      token: this.token,
      userId: this.userId,
      deviceId: this.deviceId,
    } = await selectPractice(createClient(token), id));
    this.api = createClient(this.token);
  }

  write(...mutations: Mutation[]): Promise<void> {
    const context = { authorId: this.userId, createdAt: toInstant(this.clock.now()) };
    return this.database.transact(transaction => writeMutations(transaction, mutations, context));
  }

  async getRecord<Name extends CollectionName>(
    collection: Name,
    recordId: string,
  ): Promise<RecordOf<Name>> {
    const record = await readRecord(this.database, collection, recordId);
    if (!record) {
      throw new Error(`The device has no live record ${collection}/${recordId}`);
    }
    return record;
  }

  /** Syncs until the audit history is complete too. */
  async sync(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      ({ hasMore } = await runSync(this));
    }
  }

  startScheduler(): SyncScheduler {
    const scheduler = new SyncScheduler({
      context: this,
      serverUrl: this.server.url,
      token: this.token,
      services: {
        transport: this.transport,
        crashReporter: { report: console.error },
        connectivity: {
          subscribe(listener) {
            listener(true);
            return () => undefined;
          },
        },
      },
    });
    scheduler.start();
    return scheduler;
  }

  async restart(): Promise<void> {
    await this.database.close();
    await this.open();
  }

  private async open(): Promise<void> {
    this.database = await openDatabase(
      createNodeSqlDriver(this.server.directory),
      this.databaseName,
      '',
    );
  }
}
