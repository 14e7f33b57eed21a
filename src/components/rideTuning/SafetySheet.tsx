import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import { Button, Checkbox, Icon, Sheet, Text, TintedIcon } from '../ui';

const KEY_POINTS = [
  { name: 'throttle', icon: 'flash-outline' },
  { name: 'handlebar', icon: 'hand-left-outline' },
  { name: 'pushing', icon: 'walk-outline' },
] as const;

interface SafetySheetProps {
  isOpen: boolean;
  onClose: () => void;
  onAcknowledge: () => void;
}

export function SafetySheet({ isOpen, onClose, onAcknowledge }: SafetySheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SafetyNotes onClose={onClose} onAcknowledge={onAcknowledge} />
    </Sheet>
  );
}

/** Mounted each time the sheet opens, so the check box always starts empty. */
function SafetyNotes({ onClose, onAcknowledge }: Omit<SafetySheetProps, 'isOpen'>): ReactElement {
  const { rideTuning, common } = useTranslations();
  const { safety } = rideTuning;
  const [isChecked, setIsChecked] = useState(false);
  useAnnouncement(safety.title);

  return (
    <>
      <View style={styles.row}>
        <Icon name="warning" size={28} color="warning" />
        <Text role="heading" variant="title" style={styles.rowText}>
          {safety.title}
        </Text>
      </View>
      <Text color="foregroundSecondary">{safety.introduction}</Text>
      <View style={styles.keyPoints}>
        {KEY_POINTS.map(({ name, icon }) => (
          <View key={name} style={styles.row}>
            <TintedIcon name={icon} />
            <Text style={styles.rowText}>{safety[name]}</Text>
          </View>
        ))}
      </View>
      <Checkbox label={safety.acknowledgement} value={isChecked} onChange={setIsChecked} />
      <Button label={safety.confirm} disabled={!isChecked} onPress={onAcknowledge} />
      <Button label={common.cancel} variant="ghost" size="small" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  keyPoints: { gap: spacing.md, paddingVertical: spacing.xs },
});
