import { Platform } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import { fromByteArray } from 'react-native-quick-base64';
import { JPEG_TYPE, copyToArrayBuffer } from '../../../../domain/files';
import { MAX_IMAGE_PIXELS, type Images } from '../../fileServices';
import { readExifOrientation } from './exif';

const JPEG_QUALITY = 80;
/** Clockwise, after the mirroring. */
const DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];

async function applyOrientation(image: Image, orientation: number): Promise<Image> {
  const mirrored = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await image.mirrorHorizontallyAsync()
    : image;
  const degrees = DEGREES_BY_ORIENTATION[orientation];
  return degrees ? mirrored.rotateAsync(degrees) : mirrored;
}

/** Resizing redraws the image, which also applies its orientation to the pixels. */
export async function encodeJpeg(image: Image): Promise<Uint8Array> {
  const scale = Math.min(1, MAX_IMAGE_PIXELS / Math.max(image.width, image.height));
  const resized = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  return new Uint8Array((await resized.toEncodedImageDataAsync('jpg', JPEG_QUALITY)).buffer);
}

export const nativeImages: Images = {
  async convertToJpeg(bytes) {
    const { Images: factory } = await import('react-native-nitro-image');
    // The decoder reads the size and format from the buffer.
    const encoded = { buffer: copyToArrayBuffer(bytes), width: 0, height: 0 };
    const image = await factory.loadFromEncodedImageDataAsync({ ...encoded, imageFormat: 'jpg' });
    // Android's decoder ignores the Exif orientation.
    return encodeJpeg(
      Platform.OS === 'android' ? await applyOrientation(image, readExifOrientation(bytes)) : image,
    );
  },
  createJpegUri: async bytes => `data:${JPEG_TYPE};base64,${fromByteArray(bytes)}`,
};
