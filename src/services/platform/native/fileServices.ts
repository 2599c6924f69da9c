import { lazy } from 'react';
import { Linking } from 'react-native';
import { createHash } from 'react-native-quick-crypto';
import { PermissionDeniedError } from '../../files/errors';
import type { FileServices } from '../fileServices';
import { createNativeFileOutput } from './files/fileOutput';
import { nativeFilePicker } from './files/filePicker';
import { nativeFileStorage } from './files/fileStorage';
import { nativeImages } from './files/images';
import { loadBundledFont } from './files/pdfFonts';

async function requestCameraAccess(): Promise<void> {
  const { VisionCamera } = await import('react-native-vision-camera');
  if (
    VisionCamera.cameraPermissionStatus !== 'authorized' &&
    !(await VisionCamera.requestCameraPermission())
  ) {
    throw new PermissionDeniedError('camera');
  }
}

export function createNativeFileServices(): FileServices {
  return {
    fileStorage: nativeFileStorage,
    filePicker: nativeFilePicker,
    camera: {
      requestAccess: requestCameraAccess,
      View: lazy(async () => ({
        default: (await import('./files/NativeCameraView')).NativeCameraView,
      })),
    },
    images: nativeImages,
    fileOutput: createNativeFileOutput(),
    loadPdfFont: loadBundledFont,
    calculateSha256: async bytes => createHash('sha256').update(bytes).digest('hex'),
    openSystemSettings: () => Linking.openSettings(),
  };
}
