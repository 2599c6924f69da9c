import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
} from '@dr.pogodin/react-native-fs';
import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'react-native-quick-crypto';
import type { FileStorage } from '../../fileServices';
import { readBytes, removePath, writeBytes } from './fileSystem';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The layout is nonce, ciphertext, tag. */
function encryptContent(key: Buffer, bytes: Uint8Array): Uint8Array {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([
    nonce,
    cipher.update(Buffer.from(bytes)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

/** Null when `stored` is truncated or fails authentication. */
function decryptContent(key: Buffer, stored: Uint8Array): Uint8Array | null {
  try {
    const nonce = Buffer.from(stored.subarray(0, NONCE_BYTES));
    const decipher = createDecipheriv(ALGORITHM, key, nonce);
    decipher.setAuthTag(Buffer.from(stored.subarray(-TAG_BYTES)));
    const content = decipher.update(Buffer.from(stored.subarray(NONCE_BYTES, -TAG_BYTES)));
    decipher.final();
    return new Uint8Array(content);
  } catch {
    return null;
  }
}

/** Encrypted files in the app's private storage, excluded from backups. */
export const nativeFileStorage: FileStorage = {
  async open(directoryName, encryptionKey) {
    // Only iOS has a library directory. Android's manifest turns backups off for the whole app.
    const directory = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/${directoryName}`;
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    // The database uses `encryptionKey` itself with another cipher.
    const key = createHmac('sha256', encryptionKey).update('files').digest();
    const getPath = (name: string): string => `${directory}/${name}`;
    return {
      read: async name =>
        (await exists(getPath(name))) ? decryptContent(key, await readBytes(getPath(name))) : null,
      async write(name, bytes) {
        const temporaryPath = getPath(`${name}.partial`);
        await writeBytes(temporaryPath, encryptContent(key, bytes));
        // On iOS a move fails when its target exists.
        await removePath(getPath(name));
        await moveFile(temporaryPath, getPath(name));
      },
      remove: name => removePath(getPath(name)),
      list: () => readdir(directory),
    };
  },
};
