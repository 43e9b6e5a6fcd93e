import { upsertById } from '@/lib/collections';
import { MAX_PHOTO_COUNT } from '@/lib/tickets/ticketRules';
import { ApiError } from '@/services/api/errors';

import { commitUpdate } from './commit';
import { createConflictError, createForbiddenError, getById } from './refusals';
import { defineRoute } from './router';
import { createId } from './state';

const acceptedMimeTypes = ['image/jpeg', 'image/png', 'image/webp'];

export const photoRoutes = [
  defineRoute('post', '/work-records/{id}/photos', 'complete_work', (scope, { path, upload }) => {
    const { state, user } = scope;
    const workRecords = [...state.tickets.values()].flatMap((ticket) => ticket.work_records);
    const storedRecord = getById(workRecords, 'work record', path.id);
    if (storedRecord.done_by !== user.id) {
      throw createForbiddenError(`work record ${path.id} was not done by user ${user.id}`);
    }
    if (!acceptedMimeTypes.includes(upload.file.mimeType)) {
      const message = `file is ${upload.file.mimeType}, expected JPEG, PNG or WebP`;
      throw new ApiError(415, { code: 'unsupported_image', message });
    }
    const photo = { id: upload.fields.id ?? createId(state) };
    const workRecord = { ...storedRecord, photos: upsertById(storedRecord.photos, [photo]) };
    if (workRecord.photos.length > MAX_PHOTO_COUNT) {
      const message = `work record ${path.id} has the maximum of ${MAX_PHOTO_COUNT} photos`;
      throw createConflictError('too_many_photos', message, { limit: MAX_PHOTO_COUNT });
    }

    state.photoUrisById.set(photo.id, upload.file.uri);
    const ticket = getById(state.tickets, 'ticket', workRecord.ticket_id);
    const asset = getById(state.assets, 'asset', workRecord.asset_id);
    const history = asset.history.map((entry) =>
      entry.id === workRecord.id ? { ...entry, work_record: workRecord } : entry,
    );
    commitUpdate(scope, {
      assets: [{ ...asset, history }],
      tickets: [{ ...ticket, work_records: upsertById(ticket.work_records, [workRecord]) }],
    });
    return photo;
  }),
];
