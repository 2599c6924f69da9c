import { ApiError } from '../api/client';
import { uploadFile } from '../api/files';
import {
  OFFLINE_FILE_TOPICS,
  readUploads,
  setUploadState,
  type Upload,
} from '../database/fileRows';
import { QUEUED_TOPIC } from '../database/outbox';
import type { Unsubscribe } from '../events';
import type { FileContext, FileStore } from '../files/FileStore';
import type { CrashReporter } from '../platform/types';

/** The wait before asking again for a file that its device has not uploaded yet. */
const DOWNLOAD_RETRY_DELAY_MS = 20_000;

/** Whether the other transfers would fail in the same way. */
function isConnectionError(error: ApiError): boolean {
  return error.status === null || error.status === 401;
}

/**
 * Uploads, then downloads, one file at a time and beside the record sync, which a large file must
 * not delay. Each successful sync requests a run, which is also how a failed transfer is retried.
 */
export class FileTransfers {
  private running: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private hasRemovedExpiredFiles = false;
  private nextDownloadAtMs = 0;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly context: FileContext,
    private readonly store: FileStore,
    private readonly crashReporter: CrashReporter,
  ) {
    this.unsubscribe = context.database.changes.subscribe(topics => {
      if (OFFLINE_FILE_TOPICS.some(topic => topics.has(topic))) {
        this.nextDownloadAtMs = 0;
      }
    });
  }

  /** Resolves when the transfers that are due have been attempted. Never rejects. */
  requestTransfers(): Promise<void> {
    this.isRequested = true;
    this.running ??= this.runWhileRequested();
    return this.running;
  }

  /** Resolves when the running transfer has ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    await this.running;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      try {
        await this.uploadPendingFiles();
        await this.downloadMissingFiles();
        if (!this.hasRemovedExpiredFiles && !this.isStopped) {
          this.hasRemovedExpiredFiles = true;
          await this.store.removeExpiredFiles();
        }
      } catch (error) {
        if (!(error instanceof ApiError)) {
          this.crashReporter.report(error);
        }
      }
    }
    this.running = null;
  }

  private async uploadPendingFiles(): Promise<void> {
    this.isRequested = false;
    const uploads = await readUploads(this.context.database, "state = 'pending' ORDER BY rowid");
    for (const upload of uploads) {
      if (this.isStopped) {
        return;
      }
      const error = await this.sendFile(upload);
      await this.context.database.transact(async transaction => {
        if (error) {
          const state = error.isTransient ? 'pending' : 'failed';
          await setUploadState(transaction, upload.id, state, error.code);
        } else {
          await setUploadState(transaction, upload.id, 'uploaded');
          // A command can be waiting for this file.
          transaction.markChanged(QUEUED_TOPIC);
        }
      });
    }
  }

  /** Returns the error that concerns this file alone, or null when the server has the file. */
  private async sendFile(upload: Upload): Promise<Pick<ApiError, 'code' | 'isTransient'> | null> {
    const bytes = await this.store.readLocalFile(upload.id);
    if (!bytes) {
      return { code: 'file_unreadable', isTransient: false };
    }
    try {
      const { sha256 } = await uploadFile(this.context.api, { ...upload, bytes });
      return sha256 === upload.sha256 ? null : new ApiError('unexpected_response');
    } catch (error) {
      if (error instanceof ApiError && !isConnectionError(error)) {
        return error;
      }
      throw error;
    }
  }

  private async downloadMissingFiles(): Promise<void> {
    if (this.isStopped || this.context.clock.now() < this.nextDownloadAtMs) {
      return;
    }
    this.nextDownloadAtMs = Infinity;
    for (const fileId of await this.store.listMissingFileIds()) {
      if (this.isRequested) {
        await this.uploadPendingFiles().catch(error => this.deferDownloads(error));
      }
      if (this.isStopped) {
        return;
      }
      await this.store.storeDownload(fileId).catch(error => this.deferDownloads(error));
    }
  }

  /** Schedules another attempt, and rethrows an `error` that concerns more than one file. */
  private deferDownloads(error: unknown): void {
    const retryAtMs = this.context.clock.now() + DOWNLOAD_RETRY_DELAY_MS;
    this.nextDownloadAtMs = Math.min(this.nextDownloadAtMs, retryAtMs);
    if (!(error instanceof ApiError) || isConnectionError(error)) {
      throw error;
    }
  }
}
