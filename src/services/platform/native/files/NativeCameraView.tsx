import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import { FileError } from '../../../files/errors';
import type { CameraViewProps } from '../../fileServices';
import { encodeJpeg } from './images';

async function findCameraDevice(): Promise<CameraDevice> {
  const device = (await getDefaultCameraDevice('back')) ?? (await getDefaultCameraDevice('front'));
  if (!device) {
    throw new FileError('cameraUnavailable');
  }
  return device;
}

export function NativeCameraView({ ref, onReady, onError }: CameraViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    // The photo stays in memory: it reaches neither the cache nor the photo library.
    async takePhoto() {
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        return await encodeJpeg(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  useEffect(() => {
    findCameraDevice().then(setDevice, onError);
  }, [onError]);

  return device ? (
    <Camera
      isActive
      device={device}
      outputs={[photoOutput]}
      mirrorMode="off"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onPreviewStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
