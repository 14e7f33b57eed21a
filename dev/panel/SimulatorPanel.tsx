import { useFonts } from 'expo-font';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BluetoothSection } from './BluetoothSection';
import { CommandFaultsSection } from './CommandFaultsSection';
import { ConnectionFaultsSection } from './ConnectionFaultsSection';
import { PanelHeader } from './PanelHeader';
import { PhoneSection } from './PhoneSection';
import { ResetSection } from './ResetSection';
import { ScootersSection } from './ScootersSection';
import { TelemetrySection } from './TelemetrySection';
import { IconButton, Text } from '../../src/components/ui';
import { fontAssets, spacing } from '../../src/theme';
import { FirmwareSection } from '../firmware/FirmwareSection';
import { RidesSection } from '../rides/RidesSection';
import type { Simulator } from '../simulator/simulator';

interface SimulatorPanelProps {
  simulator: Simulator;
  isCollapsible: boolean;
}

export function SimulatorPanel({ simulator, isCollapsible }: SimulatorPanelProps): ReactNode {
  const [areFontsLoaded] = useFonts(fontAssets);
  const [isExpanded, setIsExpanded] = useState(false);
  const { scooter } = useStore(simulator.selectionStore);
  const { services } = simulator;

  if (!areFontsLoaded) return null;
  return (
    <>
      <PanelHeader
        scooter={scooter}
        trailing={
          isCollapsible && (
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'options-outline'}
              label={isExpanded ? 'Collapse simulator' : 'Expand simulator'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      {/* Collapsed sections stay mounted, so that they keep their state. */}
      <ScrollView
        style={isCollapsible && !isExpanded && styles.collapsed}
        contentContainerStyle={styles.sections}
      >
        <Text variant="caption" color="foregroundSecondary">
          Tap a scooter in the app, enter its code, then press Ride.
        </Text>
        <ScootersSection simulator={simulator} />
        <TelemetrySection scooter={scooter} />
        <RidesSection scooter={scooter} rideDatabase={services.rideDatabase} />
        <BluetoothSection services={services} />
        <PhoneSection services={services} />
        <ConnectionFaultsSection scooter={scooter} />
        <CommandFaultsSection scooter={scooter} />
        <FirmwareSection scooter={scooter} settingsStore={services.updateSettingsStore} />
        <ResetSection simulator={simulator} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  collapsed: { display: 'none' },
  sections: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
