import { CachesDirectoryPath, readdir, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { JPEG_TYPE } from '../../../../domain/files';
import { FileError, PermissionDeniedError, checkFileSize } from '../../../files/errors';
import type { DocumentKind, FilePicker } from '../../fileServices';
import { convertUriToPath, readBytes, removePath } from './fileSystem';

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  image: [types.images],
  csv: [types.csv, types.plainText].flat(),
};

const PHOTO_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Reads the unencrypted copy that a picker left in the cache, and deletes it. */
async function consumeCopy(fileUri: string, maxBytes?: number): Promise<Uint8Array> {
  const path = convertUriToPath(fileUri);
  try {
    checkFileSize((await stat(path)).size, maxBytes);
    return await readBytes(path);
  } finally {
    await removePath(path);
  }
}

/** On Android the photo picker writes a second unencrypted copy, whose path it does not return. */
async function removePhotoCopies(): Promise<void> {
  for (const name of await readdir(CachesDirectoryPath)) {
    if (name.startsWith(PHOTO_COPY_PREFIX)) {
      await removePath(`${CachesDirectoryPath}/${name}`);
    }
  }
}

async function showDocumentPicker(
  kinds: readonly DocumentKind[],
): Promise<DocumentPickerResponse | null> {
  try {
    return (await pick({ type: kinds.flatMap(kind => PICKER_TYPES[kind]) }))[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const nativeFilePicker: FilePicker = {
  async pickDocument(kinds, maxBytes) {
    const picked = await showDocumentPicker(kinds);
    if (!picked) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: 'picked' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new FileError('unreadable');
    }
    return {
      name: picked.name ?? '',
      contentType: picked.type ?? '',
      bytes: await consumeCopy(copy.localUri, maxBytes),
    };
  },

  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    if (errorCode === 'permission') {
      throw new PermissionDeniedError('photos');
    }
    const asset = assets?.[0];
    if (!asset?.uri) {
      throw new FileError('unreadable');
    }
    const bytes = await consumeCopy(asset.uri).finally(removePhotoCopies);
    // The picker's own name for the copy is a random id.
    return { name: '', contentType: asset.type ?? JPEG_TYPE, bytes };
  },
};
