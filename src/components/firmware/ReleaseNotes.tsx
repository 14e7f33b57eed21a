import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

const COLLAPSED_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_LENGTH = 200;

/** Long notes start collapsed, so that the checklist below them stays in view. */
export function ReleaseNotes({ notes }: { notes: string }): ReactElement {
  const { colors } = useTheme();
  const { firmware } = useTranslations();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT + 1;

  return (
    <View style={[styles.notes, { borderColor: colors.outline }]}>
      <Text role="heading" variant="headline">
        {firmware.releaseNotes}
      </Text>
      <Text
        color="foregroundSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {notes}
      </Text>
      {isLong && (
        <Button
          label={isExpanded ? firmware.showLess : firmware.showMore}
          variant="ghost"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 2, paddingTop: spacing.md, borderTopWidth: 1 },
  toggle: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginLeft: -spacing.md,
  },
});
