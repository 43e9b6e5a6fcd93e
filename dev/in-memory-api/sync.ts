import { min } from 'date-fns';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { SyncResult } from '@/types/api';

import { createDeactivatedError } from './access';
import { captureResult } from './idempotency';
import { isTicketVisible, toAssetResponse } from './queries';
import { getById } from './refusals';
import { defineRoute } from './router';
import { applyWrite } from './writes';

export const syncRoutes = [
  defineRoute('post', '/sync', 'read_assets', (scope, { body }) => {
    const assetIds = new Set<string>();
    const ticketIds = new Set<string>();

    const results = body.items.map(({ device_created_id, occurred_at, kind, payload }): SyncResult => {
      const itemScope = { ...scope, now: min([occurred_at, scope.now]).toISOString() };
      const result = captureResult(() =>
        applyWrite(itemScope, { kind, payload } as FieldWrite, device_created_id),
      );
      if ('error' in result) {
        return { device_created_id, outcome: 'rejected', error: result.error.body };
      }
      result.value.assetIds.forEach((id) => assetIds.add(id));
      result.value.ticketIds.forEach((id) => ticketIds.add(id));
      const outcome = result.value.isDuplicate ? 'already_reported' : 'applied';
      return { device_created_id, outcome, record_id: result.value.recordId };
    });

    if (!scope.user.active) {
      const error = createDeactivatedError();
      error.body.results = results;
      throw error;
    }
    return {
      results,
      assets: [...assetIds].map((id) => toAssetResponse(getById(scope.state.assets, 'asset', id))),
      tickets: [...ticketIds]
        .map((id) => getById(scope.state.tickets, 'ticket', id))
        .filter((ticket) => isTicketVisible(scope, ticket)),
    };
  }),
];
