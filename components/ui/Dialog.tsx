import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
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
  const { title, onClose, ignoresBackdropPress } = cover ?? props;

  return (
    <ModalWindow label={title} animationType={useReducedMotion() ? 'none' : 'fade'} onClose={onClose}>
      <DialogBackdrop onPress={ignoresBackdropPress ? Keyboard.dismiss : onClose}>
        <CoverParentContext value={setCover}>
          <DialogSurface {...props} isHidden={cover !== undefined} />
        </CoverParentContext>
        {cover && <DialogSurface {...cover} />}
      </DialogBackdrop>
    </ModalWindow>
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

function DialogBackdrop({ onPress, children }: { onPress: () => void; children: ReactNode }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, isTablet && styles.centred, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      {children}
    </KeyboardAvoidingView>
  );
}

function DialogSurface({
  isHidden,
  title,
  subtitle,
  onClose,
  footer,
  children,
}: DialogProps & { isHidden?: boolean }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const surfaceStyle = isTablet
    ? [styles.card, { marginBottom: insets.bottom + spacing.xl }]
    : [styles.sheet, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View style={[styles.surface, surfaceStyle, isHidden && styles.hidden]}>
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
        contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingSurface }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  centred: { alignItems: 'center', justifyContent: 'center' },
  hidden: { display: 'none' },
  surface: { ...floatingSurface, flexShrink: 1 },
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  card: { width: 480, borderRadius: radii.lg },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
}));
