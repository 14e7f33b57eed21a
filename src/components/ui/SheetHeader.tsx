import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, type Tone } from '../../theme';

interface SheetHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** The centred icon, title and message at the top of a sheet. */
export function SheetHeader({ icon, tone, title, message }: SheetHeaderProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      <TintedIcon name={icon} tone={tone} size="large" />
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="foregroundSecondary" align="center" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
});
