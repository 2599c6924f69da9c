import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { useEffect, useImperativeHandle } from 'react';
import type { NamedFile } from '../../src/domain/files';
import { PermissionDeniedError, checkFileSize } from '../../src/services/files/errors';
import type {
  CameraViewProps,
  FileServices,
  FileStorage,
  PdfServices,
} from '../../src/services/platform/fileServices';

const FONT_FILES = { regular: 'DejaVuSans.ttf', bold: 'DejaVuSans-Bold.ttf' };

/** A gray JPEG of 8 × 8 pixels. */
export const SAMPLE_JPEG = new Uint8Array(
  Buffer.from(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
    'base64',
  ),
);

export const nodePdfServices: PdfServices = {
  loadPdfFont: async name =>
    new Uint8Array(await readFile(require.resolve(`dejavu-fonts-ttf/ttf/${FONT_FILES[name]}`))),
  calculateSha256: async bytes => createHash('sha256').update(bytes).digest('hex'),
};

/** What a test sets and observes. */
export interface FileControls {
  /** What the next picker returns. Null cancels. */
  pickedFile: NamedFile | null;
  deniedPermissions: ('camera' | 'photos')[];
  printedFiles: NamedFile[];
  sharedFiles: NamedFile[];
  settingsOpenCount: number;
}

export function getFileControls(services: FileServices): FileControls {
  return (services as FileServices & { fileControls: FileControls }).fileControls;
}

function createInMemoryFileStorage(): FileStorage {
  const directories = new Map<string, Map<string, Uint8Array>>();
  return {
    async open(directoryName) {
      const files = directories.get(directoryName) ?? new Map<string, Uint8Array>();
      directories.set(directoryName, files);
      return {
        read: async name => files.get(name)?.slice() ?? null,
        async write(name, bytes) {
          files.set(name, new Uint8Array(bytes));
        },
        async remove(name) {
          files.delete(name);
        },
        list: async () => [...files.keys()],
      };
    },
  };
}

function FakeCameraView({ ref, onReady }: CameraViewProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_JPEG }));
  useEffect(onReady, [onReady]);
  return null;
}

export function createInMemoryFileServices(): FileServices & { fileControls: FileControls } {
  const controls: FileControls = {
    pickedFile: null,
    deniedPermissions: [],
    printedFiles: [],
    sharedFiles: [],
    settingsOpenCount: 0,
  };
  function checkPermission(permission: 'camera' | 'photos'): void {
    if (controls.deniedPermissions.includes(permission)) {
      throw new PermissionDeniedError(permission);
    }
  }
  function getPickedFile(maxBytes?: number): NamedFile | null {
    if (controls.pickedFile) {
      checkFileSize(controls.pickedFile.bytes.length, maxBytes);
    }
    return controls.pickedFile;
  }
  return {
    ...nodePdfServices,
    fileControls: controls,
    fileStorage: createInMemoryFileStorage(),
    filePicker: {
      pickDocument: async (_, maxBytes) => getPickedFile(maxBytes),
      async pickPhoto() {
        checkPermission('photos');
        return getPickedFile();
      },
    },
    camera: { requestAccess: async () => checkPermission('camera'), View: FakeCameraView },
    images: {
      async convertToJpeg(bytes) {
        if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
          throw new Error('bytes do not start with the JPEG marker');
        }
        return bytes;
      },
      createJpegUri: async bytes =>
        `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`,
    },
    fileOutput: {
      print: async file => controls.printedFiles.push(file) > 0,
      share: async file => controls.sharedFiles.push(file) > 0,
    },
    async openSystemSettings() {
      controls.settingsOpenCount += 1;
    },
  };
}
