import { screen } from '@testing-library/react-native';

import { addAssetType } from '@/dev/in-memory-api/state';
import type { FileUpload } from '@/services/api/transport';
import { enterText, pressButton, pressControl, setSwitch } from '@/test/formActions';
import { createTestDevice, renderApp } from '@/test/renderApp';
import type { ImportInspection, ImportResult, Role } from '@/types/api';

const inspection: ImportInspection = {
  row_count: 2,
  sheet_names: [],
  columns: [
    { name: 'Load', sample_values: ['70', '250/100'], suggested_kind: 'text' },
    { name: 'Ward', sample_values: ['Highgate'], suggested_kind: 'choice' },
  ],
  column_mapping: [
    { column: 'Load', target: 'lantern_wattage_w' },
    { column: 'Ward', target: 'ignore' },
  ],
};

const cleanResult: ImportResult = {
  column_mapping: inspection.column_mapping,
  created_count: 2,
  updated_count: 0,
  unchanged_count: 0,
  failed_count: 0,
  conflict_count: 0,
  row_errors: [],
  questions: [],
  changes: [],
  conflicts: [],
  points: [],
};

const unreadableResult: ImportResult = {
  ...cleanResult,
  created_count: 1,
  failed_count: 1,
  row_errors: [
    { line: 3, reference: 'B', code: 'invalid_number', reason: 'Load: “250/100” is not a number.' },
  ],
  questions: [
    { column: 'Load', code: 'invalid_number', row_count: 1, values: [{ text: '250/100', row_count: 1 }] },
  ],
};

function buildReply(body: object, status = 200) {
  return { status, body: JSON.stringify(body) };
}

/** The in-memory API reads no files, so each import operation is a mock that receives the form fields. */
async function openImport({ role = 'admin' as Role, sizeBytes = 100, result = cleanResult } = {}) {
  const device = createTestDevice();
  addAssetType(device.state, { name: 'Column' });
  const mockOperation = (body: object) => jest.fn(async (_fields: FileUpload['fields']) => buildReply(body));
  const operations = {
    inspect: mockOperation(inspection),
    preview: mockOperation(result),
    apply: mockOperation(result),
  };
  const progress = { processed_row_count: 0, row_count: 0 };
  const { transport } = device.dependencies;
  device.dependencies.pickDocument = async () => ({
    uri: 'file:///lights.csv',
    name: 'lights.csv',
    mimeType: 'text/csv',
    sizeBytes,
  });
  device.dependencies.transport = {
    ...transport,
    fetch: async (request) =>
      request.url.endsWith('/imports/progress')
        ? new Response(JSON.stringify(progress))
        : transport.fetch(request),
    uploadFile: ({ url, fields }) => operations[url.split('/').at(-1) as keyof typeof operations](fields),
  };
  await renderApp({ device, role, path: '/import' });
  await pressButton(/^Choose a file/);
  return { ...operations, progress };
}

async function openPreview(result = cleanResult) {
  const server = await openImport({ result });
  await pressButton('Continue');
  await pressButton('Preview the import');
  return server;
}

function getLastMapping(operation: jest.Mock) {
  return JSON.parse(operation.mock.lastCall[0].column_mapping);
}

test('a file above 100 MB is refused before it is sent', async () => {
  await openImport({ sizeBytes: 100 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/^This file is too large/)).toBeOnTheScreen();
});

test('a file in another encoding is refused with the row and the remedy', async () => {
  const { inspect } = await openImport();
  inspect.mockResolvedValue(buildReply({ code: 'unsupported_encoding', message: '', line: 1200 }, 422));

  await pressButton('Continue');

  expect(await screen.findByText(/^Row 1,200 .* Save the file as CSV UTF-8/)).toBeOnTheScreen();
});

test('the preview uses the target that the user chose', async () => {
  const { preview } = await openImport();
  await pressButton('Continue');

  await pressButton(/^Ward/);
  await pressControl('radio', 'Street');
  await pressButton('Preview the import');

  expect(getLastMapping(preview)[1]).toEqual({ column: 'Ward', target: 'street' });
});

test('a supervisor is not offered new fields', async () => {
  await openImport({ role: 'supervisor' });
  await pressButton('Continue');

  await pressButton(/^Ward/);

  expect(screen.queryByText(/new .*field/i)).toBeNull();
});

test('an answer must be previewed before the import', async () => {
  await openPreview(unreadableResult);

  await setSwitch('Leave Load empty where it cannot be read', true);

  expect(screen.queryByRole('button', { name: /^Import 1 asset/ })).toBeNull();
});

test('the import uses the replacement of an unreadable value', async () => {
  const { preview, apply } = await openPreview(unreadableResult);
  await enterText('“250/100” means', '350');
  preview.mockResolvedValue(buildReply(cleanResult));

  await pressButton('Update the preview');
  await pressButton('Import 2 assets');

  expect(getLastMapping(apply)[0].replacements).toEqual({ '250/100': '350' });
});

test('changed values are overwritten only on request', async () => {
  const conflict = {
    line: 2,
    reference: 'A',
    field_key: 'lantern_wattage_w',
    column: 'Load',
    stored_value: 40,
    file_value: 70,
  };
  const { preview } = await openPreview({ ...cleanResult, conflict_count: 1, conflicts: [conflict] });

  await pressControl('radio', 'Use the file’s values');
  await pressButton('Update the preview');

  expect(preview.mock.calls.map(([fields]) => fields.overwrite_conflicts)).toEqual([undefined, 'true']);
});

test('a running import shows the number of processed rows', async () => {
  const { apply, progress } = await openPreview();
  let finishImport = () => {};
  apply.mockReturnValue(new Promise((resolve) => (finishImport = () => resolve(buildReply(cleanResult)))));
  Object.assign(progress, { processed_row_count: 1, row_count: 2 });

  await pressButton('Import 2 assets');

  expect(await screen.findByText('1 of 2 rows')).toBeOnTheScreen();
  finishImport();
  await screen.findByText('2 assets imported');
});

test('an import that committed although its reply was lost is shown as finished', async () => {
  const { preview, apply } = await openPreview();
  apply.mockRejectedValue(new TypeError('Network request failed'));
  preview.mockResolvedValue(buildReply({ ...cleanResult, created_count: 0, unchanged_count: 2 }));

  await pressButton('Import 2 assets');

  expect(await screen.findByText('2 assets imported')).toBeOnTheScreen();
});

test('an import that never arrived can be tried again from the preview', async () => {
  const { apply } = await openPreview();
  apply.mockRejectedValueOnce(new TypeError('Network request failed'));
  await pressButton('Import 2 assets');
  await screen.findByText(/the server could not be reached/);

  await pressButton('Import 2 assets');

  expect(await screen.findByText('2 assets imported')).toBeOnTheScreen();
});
