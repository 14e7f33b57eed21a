import type { ReactElement } from 'react';

import { getScooterStatus } from './scooterStatus';
import { useScooterValue } from './useScooterValue';
import { Icon, ListRow } from '../../src/components/ui';
import { MODEL_NAMES } from '../../src/services/scooter/models';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

interface ScooterOptionProps {
  scooter: SimulatedScooter;
  isSelected: boolean;
  onSelect: () => void;
}

export function ScooterOption({ scooter, isSelected, onSelect }: ScooterOptionProps): ReactElement {
  const { modelCode, serial } = scooter.state;
  const code = useScooterValue(scooter, ({ state }) => state.code);
  const status = useScooterValue(scooter, getScooterStatus);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={`${MODEL_NAMES[modelCode]} ${serial}`}
      subtitle={`Code ${code}`}
      value={status}
      onPress={onSelect}
      trailing={<Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color="link" />}
    />
  );
}
