import { nativeFileStorage } from './fileStorage';

const mockDisk = new Map();

// react-native-quick-crypto implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  Buffer: require('node:buffer').Buffer,
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => require('node:buffer').Buffer.from(bytes).toString('base64'),
  toByteArray: text => new Uint8Array(require('node:buffer').Buffer.from(text, 'base64')),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/library',
  mkdir: jest.fn(),
  exists: async path => mockDisk.has(path),
  readFile: async path => mockDisk.get(path),
  writeFile: async (path, content) => mockDisk.set(path, content),
  unlink: async path => mockDisk.delete(path),
  moveFile: async (from, to) => mockDisk.set(to, mockDisk.get(from)).delete(from),
}));

const CONTENT = new Uint8Array(Buffer.from('%PDF Lena Brandt'));
const PATH = '/library/files/one';

async function writeFile() {
  const directory = await nativeFileStorage.open('files', 'key');
  await directory.write('one', CONTENT);
  return directory;
}

beforeEach(() => mockDisk.clear());

test('reads back what was written', async () => {
  expect(await (await writeFile()).read('one')).toEqual(CONTENT);
});

test('stores no plaintext', async () => {
  await writeFile();
  expect(Buffer.from(mockDisk.get(PATH), 'base64').includes('Brandt')).toBe(false);
});

test('excludes the directory from backups', async () => {
  await writeFile();
  expect(require('@dr.pogodin/react-native-fs').mkdir).toHaveBeenCalledWith('/library/files', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('treats a truncated file as absent', async () => {
  const directory = await writeFile();
  mockDisk.set(PATH, mockDisk.get(PATH).slice(0, -4));
  expect(await directory.read('one')).toBeNull();
});

test('cannot read a file with another key', async () => {
  await writeFile();
  expect(await (await nativeFileStorage.open('files', 'other')).read('one')).toBeNull();
});
