import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScooterOption } from './ScooterOption';
import { ListGroup, Section } from '../../src/components/ui';
import type { Simulator } from '../simulator/simulator';

export function ScootersSection({ simulator }: { simulator: Simulator }): ReactElement {
  const selection = useStore(simulator.selectionStore);

  return (
    <Section title="Scooters">
      <ListGroup>
        {simulator.scooters.map((scooter) => (
          <ScooterOption
            key={scooter.id}
            scooter={scooter}
            isSelected={scooter === selection.scooter}
            onSelect={() => simulator.selectionStore.setState({ scooter })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
