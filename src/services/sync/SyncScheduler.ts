import { ApiError, type ApiErrorCode } from '../api/client';
import { QUEUED_TOPIC } from '../database/outbox';
import { Emitter, type Unsubscribe } from '../events';
import type { CoreServices } from '../platform/types';
import { calculateRetryDelay } from './backoff';
import type { SyncContext } from './context';
import { LiveConnection } from './LiveConnection';
import { runSync } from './runSync';

const POLL_INTERVAL_MS = 30_000;

export interface SyncStatus {
  isConnected: boolean;
  isSyncing: boolean;
  /** Why the last sync failed. `device_storage` covers every failure on the device itself. */
  errorCode: ApiErrorCode | 'device_storage' | null;
  /** Records received so far by the running sync. */
  pulledRecordCount: number;
  clockSkewMs: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isConnected: true,
  isSyncing: false,
  errorCode: null,
  pulledRecordCount: 0,
  clockSkewMs: 0,
};

interface SchedulerOptions {
  context: SyncContext;
  services: Pick<CoreServices, 'transport' | 'connectivity' | 'crashReporter'>;
  serverUrl: string;
  token: string;
  /** Called after each successful sync. */
  onSynced?(): void;
}

/** Runs one sync at a time: after a local write, a reconnect, a server event, and on a timer. */
export class SyncScheduler {
  readonly statusChanges = new Emitter<SyncStatus>();
  private status = INITIAL_SYNC_STATUS;
  private readonly liveConnection: LiveConnection;
  private subscriptions: Unsubscribe[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = true;
  private failureCount = 0;
  private pulledVersion = 0;

  constructor(private readonly options: SchedulerOptions) {
    const { services, serverUrl, token } = options;
    this.liveConnection = new LiveConnection({
      transport: services.transport,
      serverUrl,
      token,
      onCommit: version => this.syncToVersion(version),
    });
  }

  start(): void {
    this.isStopped = false;
    this.subscriptions = [
      this.options.context.database.changes.subscribe(topics => {
        if (topics.has(QUEUED_TOPIC)) {
          this.requestSync();
        }
      }),
      this.options.services.connectivity.subscribe(isConnected => {
        this.updateStatus({ isConnected });
        // A socket that was opened on another network can stay silent without closing.
        this.liveConnection.close();
        if (isConnected && !this.isStopped) {
          this.liveConnection.open();
          this.requestSync();
        }
      }),
    ];
    this.requestSync();
  }

  /** Resolves when the running sync has ended. */
  async stop(): Promise<void> {
    this.pause();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.running;
  }

  requestSync(): void {
    this.isRequested = true;
    if (!this.running && !this.isStopped) {
      this.running = this.runWhileRequested();
    }
  }

  /** The running sync usually brings `version`, as it does for this device's own commit. */
  private async syncToVersion(version = Infinity): Promise<void> {
    while (this.running) {
      await this.running;
    }
    if (version > this.pulledVersion || this.failureCount > 0) {
      this.requestSync();
    }
  }

  private pause(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.liveConnection.close();
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.timer);
    do {
      this.isRequested = false;
      await this.runOnce();
    } while (this.isRequested && !this.isStopped);
    this.running = null;
    if (!this.isStopped) {
      const isRetrying = this.failureCount > 0 && this.status.isConnected;
      const delayMs = isRetrying ? calculateRetryDelay(this.failureCount) : POLL_INTERVAL_MS;
      this.timer = setTimeout(() => this.requestSync(), delayMs);
    }
  }

  private async runOnce(): Promise<void> {
    this.updateStatus({ isSyncing: true, pulledRecordCount: 0 });
    try {
      const { clockSkewMs, version, hasMore } = await runSync(
        this.options.context,
        pulledRecordCount => this.updateStatus({ pulledRecordCount }),
      );
      this.failureCount = 0;
      this.pulledVersion = version;
      this.isRequested ||= hasMore;
      this.updateStatus({ isSyncing: false, errorCode: null, clockSkewMs });
      this.options.onSynced?.();
    } catch (error) {
      this.failureCount += 1;
      if (!(error instanceof ApiError)) {
        this.options.services.crashReporter.report(error);
      } else if (error.status === 401) {
        this.pause();
      }
      this.updateStatus({
        isSyncing: false,
        errorCode: error instanceof ApiError ? error.code : 'device_storage',
      });
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.statusChanges.emit(this.status);
  }
}
