import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { ChoiceRow } from './ChoiceRow';
import { useScooterValue } from './useScooterValue';
import { Button, ListGroup, Section, SwitchRow } from '../../src/components/ui';
import { Faults } from '../../test/fakeScooter/Faults';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

const DEFAULT_FAULTS = new Faults();
const UNKNOWN_PROTOCOL_VERSION = 2;
const MIN_BLUETOOTH_MTU = 23;

const REPLY_DELAY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1500, label: '1.5 s' },
  { value: 4000, label: '4 s' },
];

const PAIRING_OPTIONS = [
  { value: 'accepted', label: 'Accept' },
  { value: 'declined', label: 'Decline' },
  { value: 'unanswered', label: 'Ignore' },
] as const;

export function ConnectionFaultsSection({ scooter }: { scooter: SimulatedScooter }): ReactElement {
  const faults = useScooterValue(
    scooter,
    useShallow((current) => ({ ...current.faults })),
  );

  return (
    <Section title="Connection faults">
      <ListGroup>
        <SwitchRow
          title="Pause telemetry"
          value={faults.isTelemetryPaused}
          onChange={(isTelemetryPaused) => scooter.setFaults({ isTelemetryPaused })}
        />
        <SwitchRow
          title="Refuse connections"
          value={faults.isRefusingConnections}
          onChange={(isRefusingConnections) => scooter.setFaults({ isRefusingConnections })}
        />
        <SwitchRow
          title="Unknown protocol version"
          value={faults.protocolVersion === UNKNOWN_PROTOCOL_VERSION}
          onChange={(isOn) =>
            scooter.setFaults({
              protocolVersion: isOn ? UNKNOWN_PROTOCOL_VERSION : DEFAULT_FAULTS.protocolVersion,
            })
          }
        />
        <SwitchRow
          title="MTU too small"
          value={faults.maxMtu === MIN_BLUETOOTH_MTU}
          onChange={(isOn) =>
            scooter.setFaults({ maxMtu: isOn ? MIN_BLUETOOTH_MTU : DEFAULT_FAULTS.maxMtu })
          }
        />
        <ChoiceRow
          label="Reply delay"
          options={REPLY_DELAY_OPTIONS}
          value={faults.replyDelayMs}
          onChange={(replyDelayMs) => scooter.setFaults({ replyDelayMs })}
        />
        <ChoiceRow
          label="Pairing prompt"
          options={PAIRING_OPTIONS}
          value={faults.pairingAnswer}
          onChange={(pairingAnswer) => scooter.setFaults({ pairingAnswer })}
        />
      </ListGroup>
      <Button
        label="Drop connection"
        variant="secondary"
        size="small"
        onPress={() => scooter.dropConnection()}
      />
    </Section>
  );
}
