import type { ReactNode } from 'react';
import { View } from 'react-native';

import { assetStatusAppearance } from '@/components/assets/views/assetStatusAppearance';
import { CheckMark } from '@/components/ui/CheckMark';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { brandColors } from '@/constants/design/colors';
import { radii, spacing } from '@/constants/design/tokens';
import { assetStatusLabels } from '@/constants/labels';
import { useMapState } from '@/contexts/MapContext';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { toggleValue } from '@/lib/collections';
import { mapStatuses } from '@/lib/selection/assetFilter';
import type { AssetStatus } from '@/types/api';

const statusDescriptions = {
  ok: 'No open faults',
  in_work: 'Work has started',
  faulty: 'A fault is waiting for repair',
};

/** Explains the markers. Its status rows are also the map's status filter. */
export function LegendDialog({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const statuses = useMapState((state) => state.filter.statuses);
  const updateFilter = useMapState((state) => state.updateFilter);

  return (
    <Dialog title="Status and legend" onClose={onClose}>
      <Section title="Show on the map">
        {mapStatuses.map((status) => (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={statuses.includes(status)}
            onPress={() => updateFilter({ statuses: toggleValue(statuses, status) })}
          >
            <LegendRow
              symbol={<StatusSymbol status={status} />}
              title={assetStatusLabels[status]}
              description={statusDescriptions[status]}
            >
              <CheckMark isChecked={statuses.includes(status)} />
            </LegendRow>
          </Touchable>
        ))}
      </Section>
      <Section title="Other symbols">
        <LegendRow
          symbol={<ClusterSymbol />}
          title="Group of assets"
          description="The red number is how many are faulty. Tap to zoom in."
        />
        <LegendRow
          symbol={<View style={styles.userDot} />}
          title="Your position"
          description="The shaded circle shows its accuracy"
        />
      </Section>
    </Dialog>
  );
}

interface LegendRowProps {
  symbol: ReactNode;
  title: string;
  description: string;
  children?: ReactNode;
}

function LegendRow({ symbol, title, description, children }: LegendRowProps) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <View aria-hidden style={styles.symbol}>
        {symbol}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      {children}
    </Row>
  );
}

function StatusSymbol({ status }: { status: AssetStatus }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tone, icon: StatusIcon } = assetStatusAppearance[status];
  return (
    <View style={[styles.disc, { backgroundColor: colors[tone].fill }]}>
      {status !== 'ok' && (
        <StatusIcon
          size={15}
          strokeWidth={2.4}
          color={status === 'faulty' ? colors.textOnFill : brandColors.navy}
        />
      )}
    </View>
  );
}

function ClusterSymbol() {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <Text variant="captionStrong" allowFontScaling={false}>
        84
      </Text>
      <View style={styles.badge}>
        <Text variant="smallStrong" color="onFill" allowFontScaling={false}>
          2
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full } as const;
  return {
    row: { paddingVertical: spacing.sm },
    symbol: { width: 44, alignItems: 'center' },
    text: { flex: 1 },
    disc: { ...circle, padding: 6 },
    userDot: {
      ...circle,
      padding: 7,
      borderWidth: 8,
      borderColor: colors.primary.soft,
      backgroundColor: colors.primary.fill,
    },
    cluster: { ...circle, width: 38, height: 38, borderWidth: 3, borderColor: colors.success.fill },
    badge: {
      ...circle,
      position: 'absolute',
      top: -9,
      right: -9,
      width: 18,
      height: 18,
      backgroundColor: colors.danger.fill,
    },
  };
});
