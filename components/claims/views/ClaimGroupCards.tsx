import Replace from 'lucide-react-native/icons/replace';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { RecordCard, type RecordCardState } from '@/components/ui/RecordCard';
import { SectionHeader } from '@/components/ui/Section';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLookups } from '@/hooks/useLookups';
import { describeComponent } from '@/lib/assets/components';
import { formatMoney } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';

import type { ClaimGroup } from '../data/claimGroups';
import { ClaimStatusPill } from './ClaimStatusPill';

interface ClaimGroupCardsProps {
  group: ClaimGroup;
  getCardState: (claimId: string) => RecordCardState;
}

export function ClaimGroupCards({ group, getCardState }: ClaimGroupCardsProps) {
  const styles = useStyles();
  const { organisation, getFaultLabel } = useLookups();
  const { formatDay } = useDateFormat();
  return (
    <View style={group.title !== undefined && styles.repeatedClaims}>
      {group.title !== undefined && <SectionHeader title={group.title} />}
      {group.claims.map((claim) => (
        <RecordCard
          key={claim.id}
          title={claim.supplier || 'Supplier not recorded'}
          subtitle={joinDetails(
            describeComponent(claim.component),
            claim.asset.reference,
            claim.asset.street,
          )}
          badge={<ClaimStatusPill status={claim.status} />}
          pills={
            <>
              <Pill label={getFaultLabel(claim.fault.fault_code_id)} />
              {!!claim.component.removed_on && <Pill label="Replaced" tone="success" icon={Replace} />}
            </>
          }
          footnote={
            claim.amount ? formatMoney(claim.amount, organisation.currency) : formatDay(claim.fault.raised_at)
          }
          {...getCardState(claim.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  repeatedClaims: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderLeftColor: colors.inputBorder,
  },
}));
