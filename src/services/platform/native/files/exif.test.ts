import { SAMPLE_JPEG } from '../../../../../dev/fakes/fileServices';
import { readExifOrientation } from './exif';

const JFIF_AND_EXIF_HEADER = 'ffd8 ffe0 0004 0000 ffe1 0022 45786966 0000';
const BIG_ENDIAN_TIFF = '4d4d 002a 00000008 0001 0112 0003 00000001 0006 0000 00000000';
const LITTLE_ENDIAN_TIFF = '4949 2a00 08000000 0100 1201 0300 01000000 0800 0000 00000000';

const parseHex = text => new Uint8Array(Buffer.from(text.replace(/ /g, ''), 'hex'));

test.each([
  ['a big-endian header', parseHex(JFIF_AND_EXIF_HEADER + BIG_ENDIAN_TIFF), 6],
  ['a little-endian header', parseHex(JFIF_AND_EXIF_HEADER + LITTLE_ENDIAN_TIFF), 8],
  ['a truncated header', parseHex(`${JFIF_AND_EXIF_HEADER} 4d4d`), 1],
  ['a JPEG without Exif', SAMPLE_JPEG, 1],
  ['a PNG', parseHex('89504e47'), 1],
])('reads the orientation of %s', (_, bytes, expected) => {
  expect(readExifOrientation(bytes)).toBe(expected);
});
