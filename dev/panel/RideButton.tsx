import type { ReactElement } from 'react';

import { useScooterValue } from './useScooterValue';
import { Button } from '../../src/components/ui';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

export function RideButton({ scooter }: { scooter: SimulatedScooter }): ReactElement {
  const isRiding = useScooterValue(scooter, (current) => current.isRiding);
  const canRide = useScooterValue(scooter, (current) => current.canRide);

  return (
    <Button
      size="small"
      label={isRiding ? 'Stop' : 'Ride'}
      icon={isRiding ? 'stop' : 'play'}
      disabled={!canRide}
      onPress={() => (isRiding ? scooter.stopRide() : scooter.startRide())}
    />
  );
}
