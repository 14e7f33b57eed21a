import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorToken, type TextVariant, typography } from '../../theme';

/** Large text scales less than body text, as in the system's own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.4,
  title: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center';
  /** Gives all digits the same width, so that a live value does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      // Android scales `lineHeight` beyond `maxFontSizeMultiplier`, which `hero` has no room for.
      allowFontScaling={variant !== 'hero'}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // With a fixed `lineHeight`, a rounding error can make iOS shrink fitted text to its minimum.
  fitted: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
