import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTranslations } from '../../hooks/useTranslations';
import { LARGE_FONT_SCALE, sizes, spacing } from '../../theme';
import { navigateBack } from '../../utils/navigateBack';

export interface ScreenHeaderProps {
  title: string;
  /** A left-aligned large title instead of a centred one. */
  hasLargeTitle?: boolean;
  /** Defaults to true with a centred title and to false with a large one. */
  hasBackButton?: boolean;
  /** Usually an `IconButton`. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  hasLargeTitle = false,
  hasBackButton = !hasLargeTitle,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const { common } = useTranslations();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton icon="chevron-back" label={common.back} onPress={navigateBack} />
      )}
      {!hasBackButton && !hasLargeTitle && <View style={styles.slot} />}
      <Text
        role="heading"
        variant={hasLargeTitle ? 'largeTitle' : 'headline'}
        align={hasLargeTitle ? 'left' : 'center'}
        numberOfLines={2}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.slot}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  slot: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
});
