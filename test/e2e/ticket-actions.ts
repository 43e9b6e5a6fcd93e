import type { Page } from '@playwright/test';

import { buildGuaranteedLantern } from '@/test/buildGuaranteedLantern';
import type { TestOrganisation } from '@/test/server/test-organisation';
import type { CreateAssetRequest } from '@/types/api';

import { chooseFile } from './file-actions';

export const guaranteedLantern = {
  ...buildGuaranteedLantern(),
  kind: 'LED lantern',
  make: 'Aurora',
  wattage_w: 70,
};

export async function addFaultyColumn(
  organisation: TestOrganisation,
  fields: Partial<CreateAssetRequest> = {},
) {
  const asset = await organisation.addAsset({
    reference: '7001',
    components: [guaranteedLantern],
    ...fields,
  });
  await organisation.reportFault(asset.id);
  return asset;
}

/** Opens the first ticket card whose text matches name. */
export async function openTicketCard(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).first().click();
}

/** Picks a generated 3200 × 2400 picture of a street lamp from the gallery. */
export async function choosePhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 2400 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'midnightblue';
    context.fillRect(0, 0, 3200, 2400);
    context.fillStyle = 'slategray';
    context.fillRect(1400, 600, 80, 1800);
    context.fillStyle = 'gold';
    context.fillRect(1400, 520, 520, 120);
    return canvas.toDataURL('image/jpeg');
  });
  await chooseFile(page, 'Choose photos', {
    name: 'lamp.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
}
