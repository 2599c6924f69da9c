import { nativeFilePicker } from './filePicker';

const mockCache = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readdir: async () => [...mockCache].map(path => path.replace('/cache/', '')),
  exists: async path => mockCache.has(path),
  unlink: async path => mockCache.delete(path),
  stat: async () => ({ size: 3 }),
  readFile: async () => 'AQID',
}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: text => new Uint8Array(Buffer.from(text, 'base64')),
}));
jest.mock('@react-native-documents/picker', () => ({ types: {} }));
jest.mock('react-native-image-picker', () => ({
  async launchImageLibrary() {
    mockCache.add('/cache/rn_image_picker_lib_temp_1.jpg');
    mockCache.add('/cache/rn_image_picker_lib_temp_2.jpg');
    return { assets: [{ uri: 'file:///cache/rn_image_picker_lib_temp_1.jpg' }] };
  },
}));

test('picking a photo leaves no copy of it in the cache', async () => {
  mockCache.add('/cache/other');

  const photo = await nativeFilePicker.pickPhoto();

  expect(photo?.bytes).toEqual(new Uint8Array([1, 2, 3]));
  expect([...mockCache]).toEqual(['/cache/other']);
});
