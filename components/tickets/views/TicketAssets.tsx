import { useRouter } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { View } from 'react-native';

import { assetStatusAppearance } from '@/components/assets/views/assetStatusAppearance';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/design/tokens';
import { assetStatusLabels, faultSourceLabels, faultStatusLabels } from '@/constants/labels';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';
import { groupBy } from '@/lib/collections';
import { formatNumber } from '@/lib/format/numbers';
import { formatFaultNumber, joinDetails } from '@/lib/format/text';
import type { Fault, Ticket, TicketAsset } from '@/types/api';

export function TicketAssets({ ticket }: { ticket: Ticket }) {
  const faultsByAssetId = useMemo(() => groupBy(ticket.faults, (fault) => fault.asset_id), [ticket.faults]);
  const progress = `${formatNumber(ticket.done_count)} of ${formatNumber(ticket.assets.length)} done`;
  return (
    <Section title={ticket.assets.length === 1 ? 'Asset' : joinDetails('Assets', progress)}>
      <ExpandableList
        items={ticket.assets}
        renderItem={(asset) => (
          <TicketAssetRow key={asset.id} asset={asset} faults={faultsByAssetId.get(asset.id) ?? []} />
        )}
      />
    </Section>
  );
}

function TicketAssetRow({ asset, faults }: { asset: TicketAsset; faults: Fault[] }) {
  const styles = useStyles();
  const router = useRouter();
  const { getAssetType } = useLookups();
  const isOutstanding = !asset.done_at;

  return (
    <Touchable onPress={() => router.push(`/asset/${asset.id}`)} style={styles.row}>
      <IconTile {...assetStatusAppearance[asset.status]} />
      <View style={styles.text}>
        <Row wraps gap="xs">
          <Text variant="bodyStrong" style={styles.reference}>
            {asset.reference}
          </Text>
          {isOutstanding && asset.is_under_guarantee && (
            <Pill label="Under guarantee" tone="primary" icon={ShieldCheck} />
          )}
          {isOutstanding && asset.status === 'in_work' && (
            <Pill label={assetStatusLabels.in_work} tone="warning" />
          )}
          {!isOutstanding && <Pill label="Done" tone="success" />}
        </Row>
        <Text variant="caption" color="secondary">
          {joinDetails(getAssetType(asset.type_id)?.name, asset.street, asset.location_description)}
        </Text>
        {faults.map((fault) => (
          <FaultLines key={fault.id} fault={fault} />
        ))}
      </View>
    </Touchable>
  );
}

function FaultLines({ fault }: { fault: Fault }) {
  const styles = useStyles();
  const { getFaultLabel } = useLookups();
  const details = joinDetails(
    formatFaultNumber(fault.number),
    faultSourceLabels[fault.source],
    fault.status !== 'ticketed' && faultStatusLabels[fault.status],
  );
  return (
    <View style={styles.fault}>
      <Text variant="caption" color="secondary">
        <Text variant="captionStrong">{getFaultLabel(fault.fault_code_id)}</Text>
        {` · ${details}`}
      </Text>
      {fault.notes.map((note) => (
        <Text key={note.id} variant="caption">{`“${note.text}”`}</Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
  reference: { flexGrow: 1, flexShrink: 1 },
  fault: { paddingTop: spacing.xs },
}));
