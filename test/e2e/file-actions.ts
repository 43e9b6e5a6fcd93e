import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

/** Presses the button whose name contains buttonName and answers its file chooser with file. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Presses the button whose name contains buttonName and returns the text of the download. */
export async function downloadExport(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}
