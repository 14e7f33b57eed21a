import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { getStatValueFontSize } from './statValueFontSize';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { type Measurement, toSpokenText } from '../../i18n/measurement';
import { type ColorToken, LARGE_FONT_SCALE, spacing } from '../../theme';

const PLACEHOLDER = { value: '–', unit: '' };
const MIN_WIDTH = 72;
/** A narrower tile has less padding and a smaller label. */
const MIN_REGULAR_WIDTH = 108;

type StatTileVariant = 'regular' | 'muted' | 'alert';

const VARIANT_TOKENS: Record<StatTileVariant, Record<'fill' | 'value' | 'label', ColorToken>> = {
  regular: { fill: 'surface', value: 'foreground', label: 'foregroundSecondary' },
  muted: { fill: 'surface', value: 'foregroundMuted', label: 'foregroundMuted' },
  alert: { fill: 'dangerFill', value: 'foregroundOnFill', label: 'foregroundOnFill' },
};

interface TileLabelProps {
  icon: IconName;
  label: string;
  color: ColorToken;
  isCompact: boolean;
}

// A live value changes twice a second, while its label and its unit stay the same.
const TileLabel = memo(function TileLabel({
  icon,
  label,
  color,
  isCompact,
}: TileLabelProps): ReactElement {
  return (
    <View style={styles.labelRow}>
      <Icon name={icon} size={isCompact ? 12 : 14} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </Text>
    </View>
  );
});

const TileUnit = memo(function TileUnit({
  unit,
  color,
}: {
  unit: string;
  color: ColorToken;
}): ReactElement {
  return (
    <Text variant="caption" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
      {unit}
    </Text>
  );
});

interface StatTileProps {
  icon: IconName;
  label: string;
  /** `null` shows a placeholder. */
  measurement: Measurement | null;
  /** `muted` greys a stale value. `alert` turns the tile red and shows a warning icon. */
  variant?: StatTileVariant;
  /** Ends the spoken phrase with what `variant` shows, as in "too hot". */
  spokenStatus?: string;
}

/** Shares a row equally with its siblings. */
export function StatTile({
  icon,
  label,
  measurement,
  variant = 'regular',
  spokenStatus,
}: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGE_FONT_SCALE);
  const [width, setWidth] = useState(MIN_REGULAR_WIDTH);

  const tokens = VARIANT_TOKENS[variant];
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const paddingHorizontal = isCompact ? spacing.sm : spacing.md;
  const { value, unit } = measurement ?? PLACEHOLDER;
  const fontSize = getStatValueFontSize(
    { value, unit },
    (width - 2 * paddingHorizontal) / fontScale,
  );
  const spokenValue = measurement ? toSpokenText(measurement) : common.noValue;

  return (
    <Card
      accessible
      aria-label={[label, spokenValue, spokenStatus].filter(Boolean).join(', ')}
      onLayout={(event) => setWidth(Math.max(MIN_WIDTH, event.nativeEvent.layout.width))}
      style={[styles.tile, { backgroundColor: colors[tokens.fill], paddingHorizontal }]}
    >
      <TileLabel
        icon={variant === 'alert' ? 'warning' : icon}
        label={label}
        color={tokens.label}
        isCompact={isCompact}
      />
      <View style={styles.valueRow}>
        <Text
          variant="title"
          color={tokens.value}
          isTabular
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={{ fontSize }}
        >
          {value}
        </Text>
        <TileUnit unit={unit} color={tokens.label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: MIN_WIDTH, gap: spacing.xs, paddingVertical: 11 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  compactLabel: { fontSize: 11 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});
