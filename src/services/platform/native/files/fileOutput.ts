import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../../../domain/dates';
import type { NamedFile } from '../../../../domain/files';
import { createId } from '../../../../domain/ids';
import { FileError } from '../../../files/errors';
import type { FileOutput } from '../../fileServices';
import { removePath, writeBytes } from './fileSystem';

const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/outgoing`;
/** An Android app reads the file after the intent has returned, and does not say when it is done. */
const ANDROID_RETENTION_MS = 10 * MINUTE_MS;

async function showShareSheet(path: string, file: NamedFile): Promise<boolean> {
  const { default: Share } = await import('react-native-share');
  const result = await Share.open({
    url: `file://${encodeURI(path)}`,
    type: file.contentType,
    failOnCancel: false,
    // The photo library syncs to a personal cloud account, and the app has no permission for it.
    excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
  });
  return !result.dismissedAction;
}

async function showAndroidViewer(path: string, file: NamedFile): Promise<boolean> {
  const { default: BlobUtil } = await import('react-native-blob-util');
  try {
    await BlobUtil.android.actionViewIntent(path, file.contentType);
    return true;
  } catch (error) {
    throw (error as { code?: string }).code === 'ENOAPP' ? new FileError('noViewer') : error;
  }
}

/** Another app needs an unencrypted copy, which is deleted after use and at the next launch. */
export function createNativeFileOutput(): FileOutput {
  // A copy that cannot be deleted now is deleted at the next launch.
  const removeCopies = (path: string): Promise<void> => removePath(path).catch(() => undefined);
  const initialCleanup = removeCopies(OUTPUT_DIRECTORY);

  async function presentCopy(file: NamedFile, present: typeof showShareSheet): Promise<boolean> {
    await initialCleanup;
    const directory = `${OUTPUT_DIRECTORY}/${createId()}`;
    const path = `${directory}/${file.name}`;
    await mkdir(directory, { NSFileProtectionKey: 'NSFileProtectionComplete' });
    try {
      await writeBytes(path, file.bytes);
      return await present(path, file);
    } finally {
      if (Platform.OS === 'android') {
        setTimeout(() => removeCopies(directory), ANDROID_RETENTION_MS);
      } else {
        await removeCopies(directory);
      }
    }
  }

  return {
    // Print is an action of the share sheet on iOS and of the PDF viewer on Android.
    print: file =>
      presentCopy(file, Platform.OS === 'android' ? showAndroidViewer : showShareSheet),
    share: file => presentCopy(file, showShareSheet),
  };
}
