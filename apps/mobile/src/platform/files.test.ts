import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardSavedFiles, pickFile, saveFile } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('streams a file to storage, shares it, and can discard it', async () => {
  await saveFile('log', 'csv', async (write) => {
    await write(Uint8Array.of(1, 2));
    await write(Uint8Array.of(3));
  });
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri.split('/').at(-1), options.mimeType]).toEqual(['log.csv', 'text/csv']);
  expect(Array.from(await new File(uri).bytes())).toEqual([1, 2, 3]);
  await discardSavedFiles();
  expect(new File(uri).exists).toBe(false);
});

it('shares nothing when the writing fails', async () => {
  await expect(saveFile('log', 'zip', () => Promise.reject(new Error('Full')))).rejects.toThrow(
    'Full',
  );
  expect(shareAsync).not.toHaveBeenCalled();
});

it('reads a picked file in parts', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.create();
  await copy.write(Uint8Array.of(1, 2, 3, 4));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'log.csv' }] });
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'log.csv', size: 4 });
  expect(Array.from(await file.read(2, 100))).toEqual([3, 4]);
  expect(Array.from(await file.read(0, 1))).toEqual([1]);
});

it('gives null when the picker is closed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
