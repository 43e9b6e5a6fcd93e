import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/design/colors';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Text is shown as a caption. A pressable row must not hold another control here. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  hasDivider?: boolean;
  /** Makes the row a checkbox, which onPress toggles. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  hasChevron,
  hasDivider,
  isChecked,
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    (hasDivider !== undefined || hasChevron) && styles.spaciousRow,
    hasDivider && styles.divider,
  ];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="caption" color="secondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      {hasChevron && <Icon icon={ChevronRight} color="secondary" />}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 7 },
  spaciousRow: { paddingVertical: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  text: { flex: 1 },
}));
