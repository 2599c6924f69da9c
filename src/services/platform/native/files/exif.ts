const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APPLICATION_SEGMENT_1 = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

/** The Exif orientation (1 to 8) of a JPEG. 1, upright, when the file has none. */
export function readExifOrientation(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    let offset = view.getUint16(0) === START_OF_IMAGE ? 2 : Infinity;
    while (offset < view.byteLength && view.getUint16(offset) !== START_OF_SCAN) {
      if (
        view.getUint16(offset) === APPLICATION_SEGMENT_1 &&
        view.getUint32(offset + 4) === EXIF_SIGNATURE
      ) {
        return readOrientationTag(view, offset + 10);
      }
      offset += 2 + view.getUint16(offset + 2);
    }
  } catch (error) {
    // Truncated metadata does not make the picture unusable.
    if (!(error instanceof RangeError)) {
      throw error;
    }
  }
  return 1;
}

function readOrientationTag(view: DataView, tiffOffset: number): number {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  for (let index = 0; index < view.getUint16(directoryOffset, isLittleEndian); index++) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return 1;
}
