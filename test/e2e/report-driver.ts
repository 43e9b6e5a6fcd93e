import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { downloadExport } from './file-actions';

/** Presses Export PDF and prints the HTML that the app gives the printer. */
export async function printReport(page: Page): Promise<Buffer> {
  const html = await downloadExport(page, 'Export PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

/** The text of each page, with single spaces. */
export async function readPdfPages(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
