import { groupBy } from '@/lib/collections';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { Claim } from '@/types/api';

export interface ClaimGroup {
  componentId: string;
  /** Present when the component has been claimed for more than once. */
  title?: string;
  claims: Claim[];
}

export function groupClaimsByComponent(claims: Claim[]): ClaimGroup[] {
  return [...groupBy(claims, (claim) => claim.component_id)].map(([componentId, componentClaims]) => {
    const [{ asset, component }] = componentClaims;
    const title = joinDetails(formatCount(componentClaims.length, 'claim'), component.kind, asset.reference);
    return { componentId, title: componentClaims.length > 1 ? title : undefined, claims: componentClaims };
  });
}
