import { exists, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

export function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return writeFile(path, fromByteArray(bytes), 'base64');
}

/** Removes a file or a directory tree, if it exists. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/*/, '/'));
}
