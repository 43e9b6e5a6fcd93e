import { randomUUID } from 'node:crypto';

import type { FieldWrite } from '@/lib/writes/fieldWrite';
import { openWriteQueue } from '@/services/write-queue/writeQueue';
import { installApiSwitch } from '@/test/e2e/api-switch';
import { getApiBaseUrl, signIn } from '@/test/e2e/fixtures';
import { getTextbox, pressButton } from '@/test/e2e/form-actions';
import { createMemoryFileStore, createMemoryKeyValueStore } from '@/test/memoryStores';
import { buildCompletion, buildFaultReport, buildFaultUndo, buildNewAsset } from '@/test/sync/writeBuilders';
import type { Asset } from '@/types/api';

import { expect, openFromMore, test } from './fixtures';

/** The storage entries of a queue with rejected, blocked, pending and partly uploaded items. */
async function buildQueueEntries(userId: string, asset: Asset) {
  const keyValueStore = createMemoryKeyValueStore();
  const queue = await openWriteQueue({
    userId,
    keyValueStore,
    fileStore: createMemoryFileStore(),
    createId: randomUUID,
  });
  const getLastItemId = () => queue.store.getState().items.at(-1)!.id;

  async function enqueueRejected(write: FieldWrite, code: string) {
    await queue.enqueueWrite(write, [], { asset });
    await queue.recordResults([
      { device_created_id: getLastItemId(), outcome: 'rejected', error: { code, message: code } },
    ]);
  }

  const completion = buildCompletion(randomUUID(), asset.id, 'Water in the old lantern');
  const workRecordId = completion.payload.work_records[0].id;
  const photos = Array.from({ length: 5 }, () => ({
    id: randomUUID(),
    workRecordId,
    fileName: 'photo.jpg',
  }));
  await queue.enqueueWrite(completion, photos, { asset, ticketNumber: 1098 });
  await queue.recordResults([{ device_created_id: getLastItemId(), outcome: 'applied' }]);
  await Promise.all(photos.slice(0, 2).map((photo) => queue.recordPhotoResult(getLastItemId(), photo.id)));

  await queue.enqueueWrite(buildFaultReport(asset.id, { note: 'Dark since Monday' }), [], { asset });
  const newAsset = buildNewAsset(asset, asset.reference);
  await enqueueRejected(newAsset, 'reference_taken');
  await queue.enqueueWrite(buildFaultReport(newAsset.payload.id), [], { asset });
  await enqueueRejected(buildFaultUndo(randomUUID()), 'fault_ticketed');
  return [...keyValueStore.values];
}

test('sync', async ({ page, capture, organisation }) => {
  const asset = await organisation.addAsset({ reference: '706682' });
  const operative = await organisation.addUser('operative', 'Sam Okafor');
  const setApiReachable = await installApiSwitch(page);
  await signIn(page, operative);
  await openFromMore(page, 'Sync');
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await capture('sync-empty');

  await setApiReachable(false);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    await buildQueueEntries(operative.user.id, asset),
  );
  await page.evaluate(async () => (await caches.open('files')).put('/photo.jpg', new Response('photo')));
  await page.clock.setSystemTime(Date.now() + 25 * 60_000);
  await page.reload();
  await expect(page.getByText('Working offline')).toBeVisible();
  await capture('sync-rejected');

  await page.getByText('This is waiting for an earlier item').scrollIntoViewIfNeeded();
  await capture('sync-pending');

  await pressButton(page, 'Change reference');
  await getTextbox(page, 'Reference').clear();
  await pressButton(page, 'Save and retry');
  await expect(page.getByText('Enter a reference.')).toBeVisible();
  await capture('sync-change-reference');
  await pressButton(page, 'Cancel');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await expect(page.getByText('Discard this item?')).toBeVisible();
  await capture('sync-discard');
  await pressButton(page, 'Keep');

  await page.route(`${getApiBaseUrl()}/{sync,work-records/*/photos}`, (route) => route.abort());
  await setApiReachable(true);
  await page.getByText('Having trouble sending').scrollIntoViewIfNeeded();
  await capture('sync-failing');

  await openFromMore(page, 'Account');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Sign out with 5 items not sent?')).toBeVisible();
  await capture('sign-out-warning');
});
