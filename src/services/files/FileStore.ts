import { DAY_MS, toInstant } from '../../domain/dates';
import type { NewFile } from '../../domain/files';
import { ApiError } from '../api/client';
import { downloadFile } from '../api/files';
import type { Transaction } from '../database/Database';
import {
  deleteExpiredFileRows,
  insertDownload,
  insertUpload,
  readOfflineFileIds,
  readStoredFileIds,
  readUploadContent,
} from '../database/fileRows';
import type { FileDirectory, PdfServices } from '../platform/fileServices';
import type { SyncContext } from '../sync/context';
import { TaskQueue } from '../TaskQueue';
import { FileError, checkFileSize } from './errors';

/** How long a client stays active after a visit, and how long other files stay on the device. */
const RETENTION_MS = 90 * DAY_MS;

export interface FileContext extends SyncContext, Pick<PdfServices, 'calculateSha256'> {
  directory: FileDirectory;
}

/**
 * This device's files. Content is written before its row. A power cut can still lose a recent write
 * to the directory, so the database also holds a new file until the server has it.
 */
export class FileStore {
  /** Keeps the removal of untracked content from running between those two writes. */
  private readonly queue = new TaskQueue();

  constructor(private readonly context: FileContext) {}

  /** Queues `files` for upload, in one transaction with the work of `alsoWrite`. */
  async saveFiles(
    files: readonly NewFile[],
    alsoWrite: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    const { database, directory, clock, calculateSha256 } = this.context;
    files.forEach(file => checkFileSize(file.bytes.length));
    const hashes = await Promise.all(files.map(file => calculateSha256(file.bytes)));
    await this.queue.run(async () => {
      const storedIds = await readStoredFileIds(database);
      for (const file of files) {
        if (storedIds.has(file.id)) {
          throw new Error(`file id=${file.id} exists and is immutable`);
        }
        await directory.write(file.id, file.bytes);
      }
      await database.transact(async transaction => {
        const storedAt = toInstant(clock.now());
        for (const [index, file] of files.entries()) {
          await insertUpload(transaction, { ...file, sha256: hashes[index], storedAt });
        }
        await alsoWrite(transaction);
      });
    });
  }

  /** Reads the local copy, or else downloads one. A `FileError` says why neither is available. */
  async readFile(fileId: string): Promise<Uint8Array> {
    try {
      return (await this.readLocalFile(fileId)) ?? (await this.storeDownload(fileId));
    } catch (error) {
      if (error instanceof ApiError && error.status === null) {
        throw new FileError('notDownloaded');
      }
      throw error instanceof ApiError && error.status === 404
        ? new FileError('notUploaded')
        : error;
    }
  }

  /** Null when this device has no intact copy. Rewrites content that the directory lost. */
  async readLocalFile(fileId: string): Promise<Uint8Array | null> {
    const { database, directory } = this.context;
    const storedBytes = await directory.read(fileId);
    if (storedBytes) {
      return storedBytes;
    }
    const bytes = await readUploadContent(database, fileId);
    if (bytes) {
      await this.queue.run(() => directory.write(fileId, bytes));
    }
    return bytes;
  }

  async storeDownload(fileId: string): Promise<Uint8Array> {
    const { api, database, directory, clock } = this.context;
    const bytes = await downloadFile(api, fileId);
    await this.queue.run(async () => {
      await directory.write(fileId, bytes);
      await database.transact(transaction =>
        insertDownload(transaction, fileId, toInstant(clock.now())),
      );
    });
    return bytes;
  }

  /** The files that should open offline and are not on this device. */
  async listMissingFileIds(): Promise<string[]> {
    const { database } = this.context;
    const fileIds = await readOfflineFileIds(database, this.getRetentionStart());
    const storedIds = await readStoredFileIds(database);
    return fileIds.filter(fileId => !storedIds.has(fileId));
  }

  async removeExpiredFiles(): Promise<void> {
    const start = this.getRetentionStart();
    await this.context.database.transact(async transaction =>
      deleteExpiredFileRows(transaction, start, await readOfflineFileIds(transaction, start)),
    );
    await this.removeUntrackedContent();
  }

  /** Removes content without a row, which an interrupted save or an erased replica leaves. */
  removeUntrackedContent(): Promise<void> {
    const { database, directory } = this.context;
    return this.queue.run(async () => {
      const storedIds = await readStoredFileIds(database);
      for (const name of await directory.list()) {
        if (!storedIds.has(name)) {
          await directory.remove(name);
        }
      }
    });
  }

  private getRetentionStart(): string {
    return toInstant(this.context.clock.now() - RETENTION_MS);
  }
}
