import type { Page } from '@playwright/test';

import { pressButton } from './form-actions';

export async function chooseCsvFile(page: Page, lines: string[], name = 'lights.csv') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a(nother)? file/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

export async function previewCsvFile(page: Page, lines: string[]) {
  await chooseCsvFile(page, lines);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview the import');
}
