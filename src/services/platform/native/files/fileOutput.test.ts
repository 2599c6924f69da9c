import { mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createNativeFileOutput } from './fileOutput';

jest.mock('react-native-quick-base64', () => ({ fromByteArray: () => '' }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('react-native-blob-util', () => ({ android: { actionViewIntent: jest.fn() } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));

const FILE = {
  name: 'Health record.pdf',
  contentType: 'application/pdf',
  bytes: new Uint8Array(1),
};
const getCopyDirectory = () => mkdir.mock.lastCall[0];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('deletes the copies of the previous launch', async () => {
  await createNativeFileOutput().share(FILE);
  expect(unlink).toHaveBeenNthCalledWith(1, '/cache/outgoing');
});

test('on iOS prints through the share sheet, then deletes the copy', async () => {
  await createNativeFileOutput().print(FILE);
  expect(Share.open.mock.lastCall[0].url).toBe(`file://${getCopyDirectory()}/Health%20record.pdf`);
  expect(unlink).toHaveBeenLastCalledWith(getCopyDirectory());
});

test('on Android keeps the copy for the viewer, then deletes it', async () => {
  Platform.OS = 'android';
  await createNativeFileOutput().print(FILE);
  expect(unlink).not.toHaveBeenCalledWith(getCopyDirectory());
  await jest.runAllTimersAsync();
  expect(unlink).toHaveBeenLastCalledWith(getCopyDirectory());
});

test('on Android says when no PDF viewer is installed', async () => {
  Platform.OS = 'android';
  BlobUtil.android.actionViewIntent.mockRejectedValueOnce({ code: 'ENOAPP' });
  await expect(createNativeFileOutput().print(FILE)).rejects.toMatchObject({ problem: 'noViewer' });
});
