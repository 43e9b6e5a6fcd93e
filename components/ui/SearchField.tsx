import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE, radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { MAX_SEARCH_LENGTH } from '@/lib/forms/textSchemas';

import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder: string;
  /** For use on the map. */
  isFloating?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ isFloating, containerStyle, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[inputStyles.box, styles.box, isFloating && styles.floatingBox, containerStyle]}>
      <Icon icon={Search} color="tertiary" />
      <TextInput
        aria-label={inputProps.placeholder}
        placeholderTextColor={colors.textTertiary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="tertiary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  box: { paddingLeft: spacing.lg, borderRadius: radii.md, borderColor: colors.border },
  floatingBox: { ...floatingSurface, minHeight: 52 },
}));
