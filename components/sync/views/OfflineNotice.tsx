import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useDataAge } from '../data/useDataAge';

export function OfflineNotice() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const dataAge = useDataAge();
  if (isOnline) {
    return null;
  }
  return (
    <Row accessible role="status" gap="xs" style={styles.notice}>
      <Icon icon={CloudOff} size={14} color="warning" />
      <Text variant="smallStrong" color="warning">
        Working offline
      </Text>
      {dataAge !== undefined && (
        <Text variant="small" color="secondary" numberOfLines={1} style={styles.age}>
          {`· updated ${dataAge}`}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.warning.soft,
    pointerEvents: 'none',
  },
  age: { flexShrink: 1 },
}));
