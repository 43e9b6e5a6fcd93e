import type { Asset, AssetStatus, Fault } from '@/types/api';

export function isFaultUnresolved({ status }: Pick<Fault, 'status'>): boolean {
  return status === 'open' || status === 'ticketed';
}

export function deriveAssetStatus(
  asset: Pick<Asset, 'status' | 'unresolved_faults' | 'open_tickets'>,
): AssetStatus {
  if (asset.status === 'removed') {
    return 'removed';
  }
  if (asset.unresolved_faults.some((fault) => fault.ticket?.status !== 'in_progress')) {
    return 'faulty';
  }
  return asset.open_tickets.some((ticket) => ticket.status === 'in_progress') ? 'in_work' : 'ok';
}
