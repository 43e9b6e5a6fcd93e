import type { Page } from '@playwright/test';

import { chooseFile } from './file-actions';
import { pressButton } from './form-actions';

export async function chooseCsvFile(page: Page, lines: string[], name = 'lights.csv') {
  await chooseFile(page, /Choose a(nother)? file/, {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}

export async function previewCsvFile(page: Page, lines: string[]) {
  await chooseCsvFile(page, lines);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview the import');
}
