import type { ReactElement } from 'react';

import { SliderRow } from './SliderRow';
import { useScooterValue } from './useScooterValue';
import { ListGroup, Section, SwitchRow } from '../../src/components/ui';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

export function TelemetrySection({ scooter }: { scooter: SimulatedScooter }): ReactElement {
  const state = useScooterValue(scooter, (current) => current.state);

  return (
    <Section title="Selected scooter">
      <ListGroup>
        <SwitchRow
          title="Switched on"
          value={state.isPoweredOn}
          onChange={(isPoweredOn) => (isPoweredOn ? scooter.powerOn() : scooter.powerOff())}
        />
        <SliderRow
          label="Speed"
          unit="km/h"
          value={state.speedKmh}
          max={state.maxSpeedRange.max}
          step={0.5}
          onChange={(speedKmh) => scooter.holdValues({ speedKmh })}
        />
        <SliderRow
          label="Power"
          unit="W"
          value={state.powerW}
          max={2000}
          step={10}
          onChange={(powerW) => scooter.holdValues({ powerW })}
        />
        <SliderRow
          label="Battery"
          unit="%"
          value={state.batteryPct}
          max={100}
          onChange={(batteryPct) => scooter.update({ batteryPct })}
        />
        <SliderRow
          label="Temperature"
          unit="°C"
          value={state.boardTempC}
          min={-20}
          max={100}
          onChange={(boardTempC) => scooter.update({ boardTempC })}
        />
      </ListGroup>
    </Section>
  );
}
