import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme';

/** Below this window height, divided by the font scale, a pinned footer would hide the content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 440;

/** Without `title`, the screen has no header. */
interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** The primary action, pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** A banner that stays visible at the bottom, however small the window is. */
  notice?: ReactNode;
  /** Set to false when the content is a virtualised list or fills the screen exactly. */
  isScrollable?: boolean;
  /** Lifts the maximum content width, for a screen with its own landscape layout. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Owns the safe-area insets, the keyboard, the side margins and the gap between `children`. */
export function Screen({
  title,
  footer,
  notice,
  isScrollable = true,
  isFullWidth = false,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  const columnStyle = [styles.column, !isFullWidth && styles.limitedWidth];
  const paddingBottom = Math.max(insets.bottom + spacing.xs, spacing.lg);
  const isFooterPinned =
    Boolean(footer) && (!isScrollable || height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER);
  const contentStyle = [columnStyle, !isFooterPinned && { paddingBottom }];

  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already leaves free.
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {title !== undefined && (
        <View style={columnStyle}>
          <ScreenHeader title={title} {...headerProps} />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.scrollContent, contentStyle]}
        >
          {children}
          {footer && !isFooterPinned ? <View style={styles.inlineFooter}>{footer}</View> : null}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {isFooterPinned && (
        <View style={[columnStyle, styles.pinnedFooter, { paddingBottom }]}>{footer}</View>
      )}
      {notice ? (
        <View style={[columnStyle, styles.pinnedFooter, { paddingBottom }]}>{notice}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
  scrollContent: { flexGrow: 1 },
  pinnedFooter: { paddingTop: spacing.md },
  inlineFooter: { marginTop: 'auto', gap: spacing.md },
});
