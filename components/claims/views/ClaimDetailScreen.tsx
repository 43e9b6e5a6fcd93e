import { useRouter } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { DetailMap } from '@/components/assets/views/DetailMap';
import { Banner } from '@/components/ui/Banner';
import { buildOptionalDetail, DetailGrid } from '@/components/ui/DetailGrid';
import { ListRow } from '@/components/ui/ListRow';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePermission } from '@/contexts/SessionContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { describeComponent } from '@/lib/assets/components';
import { describeFaultProgress } from '@/lib/assets/historyText';
import { formatDate, toCalendarDate } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/numbers';
import { formatFaultNumber, joinDetails } from '@/lib/format/text';

import { useClaim } from '../data/claimQueries';
import { ClaimActions, isUndecided } from './ClaimActions';
import { ClaimStatusPill } from './ClaimStatusPill';
import { GuaranteeTimeline } from './GuaranteeTimeline';

export function ClaimDetailScreen({ claimId, hasBackButton }: { claimId: string; hasBackButton?: boolean }) {
  const router = useRouter();
  const { organisation, getFaultLabel } = useLookups();
  const { formatDay, timeZone } = useDateFormat();
  const { isWide } = useLayout();
  const canDecide = usePermission('decide_claims');
  const claimQuery = useClaim(claimId);
  const claim = claimQuery.data;
  if (!claim) {
    return <PendingScreen title="Guarantee claim" hasBackButton={hasBackButton} query={claimQuery} />;
  }

  const { component, fault, asset } = claim;
  const decisionDay = claim.decided_at ? formatDay(claim.decided_at) : '';
  return (
    <Screen
      title={claim.supplier || 'Supplier not recorded'}
      subtitle={joinDetails('Guarantee claim', asset.reference, asset.street)}
      titleAccessory={<ClaimStatusPill status={claim.status} />}
      background="surface"
      hasBackButton={hasBackButton}
      onRefresh={claimQuery.refetch}
      footer={canDecide && isUndecided(claim) && <ClaimActions key={claimId} claims={[claim]} />}
    >
      {!!claim.amount && (
        <Banner
          tone="success"
          title={`${formatMoney(claim.amount, organisation.currency)} recovered`}
          message={decisionDay}
        />
      )}
      {claim.status === 'rejected' && (
        <Banner
          tone="neutral"
          title={joinDetails('Reason for rejecting', decisionDay)}
          message={claim.reason}
        />
      )}
      <Section title="Component" gap="sm">
        <DetailGrid
          columnCount={isWide ? 3 : 'auto'}
          details={[
            { label: 'Type', value: describeComponent(component) },
            buildOptionalDetail('Make', component.make),
            component.removed_on
              ? { label: 'Replaced', value: formatDate(component.removed_on), color: 'success' }
              : { label: 'Replaced', value: 'Not yet' },
          ]}
        />
      </Section>
      <GuaranteeTimeline component={component} faultDate={toCalendarDate(fault.raised_at, timeZone)} />
      <Section title="Fault and asset">
        <ListRow
          title={getFaultLabel(fault.fault_code_id)}
          subtitle={joinDetails(
            formatFaultNumber(fault.number),
            formatDay(fault.raised_at),
            describeFaultProgress(fault),
          )}
          icon={TriangleAlert}
          tone="danger"
          hasChevron
          hasDivider
          onPress={() => router.push(`/fault/${fault.id}`)}
        />
        <AssetRow asset={asset} hasChevron onPress={() => router.push(`/asset/${asset.id}`)} />
      </Section>
      <DetailMap assets={[asset]} />
    </Screen>
  );
}
