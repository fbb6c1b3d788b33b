import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativeDocumentExporter } from './documentExporter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const printedFile = new File(Paths.cache, 'random-name.pdf');
    printedFile.write(`PDF of ${options?.html}`);
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

test('sharePdf shares the printed document under the given name', async () => {
  await nativeDocumentExporter.sharePdf('payroll.pdf', 'October');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/payroll\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(await getSharedFile().text()).toBe('PDF of October');
});

test('sharePdf replaces an earlier file of the same name', async () => {
  await nativeDocumentExporter.sharePdf('payroll.pdf', 'first');

  await nativeDocumentExporter.sharePdf('payroll.pdf', 'second');

  expect(await getSharedFile().text()).toBe('PDF of second');
});

test('sharePdf shares nothing if printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('disk is full'));

  await expect(nativeDocumentExporter.sharePdf('payroll.pdf', '')).rejects.toThrow('disk is full');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('shareCsv writes UTF-8 and keeps the byte order mark', async () => {
  await nativeDocumentExporter.shareCsv('payroll.csv', '\uFEFFé');

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('shareCsv replaces a longer file of the same name', async () => {
  await nativeDocumentExporter.shareCsv('payroll.csv', 'a long first export');

  await nativeDocumentExporter.shareCsv('payroll.csv', 'second');

  expect(await getSharedFile().text()).toBe('second');
});
