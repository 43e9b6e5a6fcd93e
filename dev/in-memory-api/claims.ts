import { groupBy } from '@/lib/collections';
import { findAssetFault, toAssetSummary } from '@/lib/writes/recordSet';
import type { Claim, ClaimStatus, DecideClaimsRequest } from '@/types/api';

import { publishTopics } from './events';
import { getPage } from './pagination';
import { createConflictError, createInvalidFieldError, getById, requireFound } from './refusals';
import { defineRoute } from './router';
import type { ApiState, StoredClaim } from './state';

const allowedTransitions: Record<ClaimStatus, ClaimStatus[]> = {
  flagged: ['accepted', 'rejected'],
  accepted: ['recovered', 'rejected'],
  rejected: [],
  recovered: [],
};

/** An amount has at most four decimal places, so these multiples are exact integers. */
const AMOUNT_SCALE = 10_000;

export const claimRoutes = [
  defineRoute('get', '/claims', 'read_claims', ({ state }, { query }) => {
    const matches = filterBySupplier(state, query.supplier)
      .filter((claim) => !query.status || claim.status === query.status)
      .sort((first, second) => second.created_at.localeCompare(first.created_at));
    const page = getPage([...groupBy(matches, (claim) => claim.component_id).values()], query);
    return { ...page, items: page.items.flat().map((claim) => toClaim(state, claim)) };
  }),

  defineRoute('get', '/claims/summary', 'read_claims', ({ state }, { query }) => {
    const claims = filterBySupplier(state, query.supplier);
    const countStatus = (status: ClaimStatus) => claims.filter((claim) => claim.status === status).length;
    return {
      flagged_count: countStatus('flagged'),
      accepted_count: countStatus('accepted'),
      rejected_count: countStatus('rejected'),
      recovered_count: countStatus('recovered'),
      total_recovered: sumAmounts(claims),
      suppliers: [...new Set(state.claims.map((claim) => claim.supplier))].sort(),
    };
  }),

  defineRoute('get', '/claims/{id}', 'read_claims', ({ state }, { path }) =>
    toClaim(state, getById(state.claims, 'claim', path.id)),
  ),

  defineRoute('post', '/claims/decide', 'decide_claims', ({ state, now }, { body }) => {
    const claims = body.claim_ids.map((id) => getById(state.claims, 'claim', id));
    validateDecision(claims, body);
    for (const claim of claims) {
      claim.status = body.status;
      claim.reason = body.reason?.trim() || claim.reason;
      claim.amount = body.amount;
      claim.decided_at = now;
    }
    publishTopics(state, 'claims');
    return { items: claims.map((claim) => toClaim(state, claim)) };
  }),
];

export function sumAmounts(claims: Pick<Claim, 'amount'>[]): string {
  const scaledTotal = claims.reduce(
    (total, { amount = '0' }) => total + Math.round(Number(amount) * AMOUNT_SCALE),
    0,
  );
  return String(scaledTotal / AMOUNT_SCALE);
}

function toClaim(state: ApiState, { assetId, ...claim }: StoredClaim): Claim {
  const asset = getById(state.assets, 'asset', assetId);
  return {
    ...claim,
    asset: toAssetSummary(asset),
    component: getById(asset.components, 'component', claim.component_id),
    fault: requireFound(findAssetFault(asset, claim.fault_id), 'fault', claim.fault_id),
  };
}

function filterBySupplier(state: ApiState, supplier: string | undefined): StoredClaim[] {
  return state.claims.filter((claim) => supplier === undefined || claim.supplier === supplier);
}

function validateDecision(claims: StoredClaim[], { status, reason, amount }: DecideClaimsRequest): void {
  if (status === 'rejected' && !reason?.trim()) {
    throw createInvalidFieldError('reason', 'is required for status rejected');
  }
  if (status === 'recovered' && amount === undefined) {
    throw createInvalidFieldError('amount', 'is required for status recovered');
  }
  const refusedClaim = claims.find((claim) => !allowedTransitions[claim.status].includes(status));
  if (refusedClaim) {
    const message = `claim ${refusedClaim.id} cannot move from ${refusedClaim.status} to ${status}`;
    throw createConflictError('invalid_transition', message);
  }
}
