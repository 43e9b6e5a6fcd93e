import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharing } from './fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  return new File(uri);
}

test('a second CSV export with the same name replaces the first', async () => {
  await deviceFileSharing.shareCsv('Assets.csv', new TextEncoder().encode('L-001,L-002'));

  await deviceFileSharing.shareCsv('Assets.csv', new TextEncoder().encode('L-003'));

  expect(await getSharedFile().text()).toBe('L-003');
});

test('a PDF is shared under fileName instead of its generated name', async () => {
  const printedFile = new File(Paths.cache, '5f0c9a.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });

  await deviceFileSharing.sharePdf('Faults.pdf', '<h1>Faults</h1>');

  expect(getSharedFile().name).toBe('Faults.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});
