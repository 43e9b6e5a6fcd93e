import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, type Ref, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COLUMN_GAP,
  FORM_MAX_WIDTH,
  MIN_TOUCH_TARGET,
  PAGE_MAX_WIDTH,
  spacing,
} from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { ToastClearance } from './ToastClearance';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A status pill beside the title. */
  titleAccessory?: ReactNode;
  hasBackButton?: boolean;
  /** Replaces the back button's navigation, as in a form with steps. */
  onBack?: () => void;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Search and filters, pinned below the header. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard and the home indicator. Usually a ButtonBar. */
  footer?: ReactNode;
  /**
   * "page" and "form" scroll, with padding and a capped width. "columns" is a form that holds Columns, and widens
   * to a page when they are side by side. "fill" leaves scrolling to a list or map.
   */
  layout?: 'page' | 'form' | 'columns' | 'fill';
  /** "surface" suits details and forms; "canvas" suits cards. */
  background?: 'canvas' | 'surface';
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

const maxWidths = { page: PAGE_MAX_WIDTH, form: FORM_MAX_WIDTH, columns: FORM_MAX_WIDTH, fill: undefined };

/** Spans a detail pane. On a wider page the buttons stay at the trailing edge. */
const FOOTER_MAX_WIDTH = 720;

/** The scaffold of every screen, and of each pane of a SplitView. */
export function Screen({
  title,
  subtitle,
  titleAccessory,
  hasBackButton,
  onBack,
  actions,
  toolbar,
  footer,
  layout = 'page',
  background = 'canvas',
  onRefresh,
  scrollRef,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const refreshControl = usePullToRefresh(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const { isTablet, isWide } = useLayout();
  const hasTwoColumns = isWide && layout === 'columns';
  const shownLayout = hasTwoColumns ? 'page' : layout;
  const paddingHorizontal = isTablet && shownLayout === 'page' ? spacing.xl : spacing.lg;
  const isSubtitleAboveFill = !!subtitle && layout === 'fill' && !toolbar;
  const columnStyle = [styles.column, { maxWidth: maxWidths[shownLayout], paddingHorizontal }];

  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, styles[background]]}
    >
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Row gap="xs" style={[columnStyle, styles.header, isSubtitleAboveFill && styles.spacedHeader]}>
          {(hasBackButton || onBack) && (
            <IconButton icon={ArrowLeft} label="Back" onPress={onBack ?? goBack} style={styles.backButton} />
          )}
          <View style={styles.titles}>
            <Row wraps style={styles.titleRow}>
              <Text role="heading" aria-level={1} variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {titleAccessory}
            </Row>
            {!!subtitle && (
              <Text variant="caption" color="secondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </Row>
        {toolbar && <View style={[columnStyle, styles.toolbar]}>{toolbar}</View>}

        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            scrollEventThrottle={16}
            style={[styles.scrollView, isScrolled && styles.headerDivider]}
            contentContainerStyle={[columnStyle, styles.content]}
          >
            {children}
          </ScrollView>
        )}

        <View style={[!!footer && styles.footerBar, { paddingBottom: insets.bottom }]}>
          {footer && (
            <ToastClearance style={columnStyle}>
              <View style={[styles.footer, hasTwoColumns && styles.secondColumn]}>{footer}</View>
            </ToastClearance>
          )}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  canvas: { backgroundColor: colors.canvas },
  surface: { backgroundColor: colors.surface },
  column: { width: '100%', alignSelf: 'center' },
  header: { alignItems: 'flex-start', paddingTop: spacing.lg, paddingBottom: spacing.xs },
  spacedHeader: { paddingBottom: spacing.md },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
  toolbar: { gap: 6, paddingBottom: spacing.xs },
  scrollView: { marginTop: spacing.xs, borderTopWidth: 1, borderTopColor: 'transparent' },
  headerDivider: { borderTopColor: colors.border },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footer: {
    width: '100%',
    maxWidth: FOOTER_MAX_WIDTH,
    alignSelf: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  secondColumn: { width: '50%', paddingLeft: COLUMN_GAP / 2 },
}));
