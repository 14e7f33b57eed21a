import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Section } from '../../src/components/ui';
import { spacing } from '../../src/theme';
import type { Faults } from '../../test/fakeScooter/Faults';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

interface FaultOption {
  label: string;
  queueFault(faults: Faults): void;
}

const ERROR_CODES = [
  'BAD_CODE',
  'MOVING',
  'RANGE',
  'UNSUPPORTED',
  'NOT_LOCKED',
  'LOW_BATTERY',
  'BAD_IMAGE',
] as const;

const FAULT_OPTIONS: FaultOption[] = [
  { label: 'Lost command', queueFault: (faults) => faults.loseNextCommand() },
  { label: 'Lost reply', queueFault: (faults) => faults.loseNextReply() },
  { label: 'Invalid reply', queueFault: (faults) => faults.malformNextReply() },
  ...ERROR_CODES.map((errorCode) => ({
    label: errorCode,
    queueFault: (faults: Faults) => faults.failNextReply(errorCode),
  })),
];

/** The selected fault stays highlighted until a command consumes it or it is pressed again. */
export function CommandFaultsSection({ scooter }: { scooter: SimulatedScooter }): ReactElement {
  const [selectedOption, setSelectedOption] = useState<FaultOption | null>(null);

  useEffect(() => {
    if (!selectedOption) return;
    const unsubscribe = scooter.onCommand(() => {
      unsubscribe();
      selectedOption.queueFault(scooter.faults);
      setSelectedOption(null);
    });
    return unsubscribe;
  }, [scooter, selectedOption]);

  return (
    <Section title="Fault for the next command">
      <View style={styles.grid}>
        {FAULT_OPTIONS.map((option) => (
          <Button
            key={option.label}
            label={option.label}
            size="small"
            variant={option === selectedOption ? 'primary' : 'secondary'}
            onPress={() => setSelectedOption(option === selectedOption ? null : option)}
            style={styles.option}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, flexBasis: '40%' },
});
