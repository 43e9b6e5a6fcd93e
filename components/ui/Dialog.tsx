import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface DialogProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Set while the dialog holds typed text, which a stray tap must not discard. */
  ignoresBackdropPress?: boolean;
  /** Pinned below the content. Usually a ButtonBar. */
  footer?: ReactNode;
  children?: ReactNode;
}

const CoverParentContext = createContext<((cover: DialogProps | undefined) => void) | undefined>(undefined);

/** A modal that is open while it is mounted: a bottom sheet on a phone and a centred card on a tablet. */
export function Dialog(props: DialogProps) {
  const [cover, setCover] = useState<DialogProps>();
  const { title, onClose } = cover ?? props;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <CoverParentContext value={setCover}>
        <DialogSurface {...props} isHidden={cover !== undefined} />
      </CoverParentContext>
      {cover && <DialogSurface {...cover} />}
    </Modal>
  );
}

/**
 * A Dialog that, inside another, takes its place in the same Modal. Use it when closing it can close
 * that parent too: iOS leaves an empty Modal over the app if it unmounts together with a nested one.
 */
export function CoveringDialog(props: DialogProps) {
  const coverParent = use(CoverParentContext);
  useLayoutEffect(() => {
    coverParent?.(props);
    return () => coverParent?.(undefined);
  }, [coverParent, props]);

  return coverParent ? null : <Dialog {...props} />;
}

function DialogSurface({
  isHidden,
  title,
  subtitle,
  onClose,
  ignoresBackdropPress,
  footer,
  children,
}: DialogProps & { isHidden?: boolean }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  // The modal covers the tab bar, which has taken the bottom inset from the screen beneath.
  const bottomInset = initialWindowMetrics?.insets.bottom ?? insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        isTablet && styles.centred,
        isHidden && styles.hidden,
        { paddingTop: insets.top + spacing.xl },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={ignoresBackdropPress ? Keyboard.dismiss : onClose}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.surface, isTablet ? styles.card : [styles.sheet, { paddingBottom: bottomInset }]]}>
        <Row style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="secondary">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={X} label="Close" variant="soft" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centred: { alignItems: 'center', justifyContent: 'center' },
  hidden: { display: 'none' },
  surface: { ...floatingSurface, flexShrink: 1 },
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  card: { width: 480, marginBottom: spacing.xl, borderRadius: radii.lg },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
