import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { render, screen, waitFor } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { NativePdfView } from './NativePdfView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: async () => undefined,
  unlink: jest.fn(async () => undefined),
  writeFile: jest.fn(async () => undefined),
}));
jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn(() => null) }));
jest.mock('react-native-quick-base64', () => ({ fromByteArray: () => 'JVBERg==' }));

const BYTES = new Uint8Array([37, 80, 68, 70]);

beforeEach(() => jest.clearAllMocks());

async function renderPage() {
  await render(<NativePdfView bytes={BYTES} isSinglePage onError={jest.fn()} />);
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  return writeFile.mock.calls[0][0];
}

test('fits a single page to the view without spacing', async () => {
  const path = await renderPage();
  expect(Pdf.mock.lastCall[0]).toMatchObject({
    source: { uri: `file://${path}` },
    singlePage: true,
    fitPolicy: 2,
    spacing: 0,
  });
});

test('removes the cached file when it unmounts', async () => {
  const path = await renderPage();
  await screen.unmount();
  await waitFor(() => expect(unlink).toHaveBeenCalledWith(path));
});

test('reports a file that cannot be written', async () => {
  const [error, onError] = [new Error('ENOSPC'), jest.fn()];
  writeFile.mockRejectedValueOnce(error);
  await render(<NativePdfView bytes={BYTES} onError={onError} />);
  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
