import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { formatNumber } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

interface AssetStepperProps {
  assets: AssetSummary[];
  currentAsset: AssetSummary;
  onChange: (assetId: string) => void;
}

export function AssetStepper({ assets, currentAsset, onChange }: AssetStepperProps) {
  const styles = useStyles();
  const index = assets.indexOf(currentAsset);
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous asset"
        color="primary"
        disabled={index === 0}
        onPress={() => onChange(assets[index - 1].id)}
      />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="bodyStrong" color="primary" numberOfLines={1}>
          {currentAsset.reference}
        </Text>
        <Text variant="caption" color="secondary">
          {`Asset ${formatNumber(index + 1)} of ${formatNumber(assets.length)}`}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        label="Next asset"
        color="primary"
        disabled={index === assets.length - 1}
        onPress={() => onChange(assets[index + 1].id)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { padding: spacing.xs, borderRadius: radii.md, backgroundColor: colors.primary.soft },
  text: { flex: 1, alignItems: 'center' },
}));
