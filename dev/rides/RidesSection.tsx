import { reloadAppAsync } from 'expo';
import { type ReactElement, useState } from 'react';

import type { DevRideDatabase } from './devRideDatabase';
import { ListGroup, ListRow, Section, showToast, SwitchRow } from '../../src/components/ui';
import type { FakeScooter } from '../../test/fakeScooter/FakeScooter';

interface RidesSectionProps {
  scooter: FakeScooter;
  rideDatabase: DevRideDatabase;
}

export function RidesSection({ scooter, rideDatabase }: RidesSectionProps): ReactElement {
  const [isDiskFull, setIsDiskFull] = useState(false);

  async function loadSampleRides(): Promise<void> {
    try {
      await rideDatabase.writeSampleRides(scooter.state);
      await reloadAppAsync();
    } catch (error) {
      showToast({ tone: 'danger', message: `Failed to write sample rides: ${String(error)}` });
    }
  }

  function changeDiskFull(value: boolean): void {
    rideDatabase.setFaults({ isDiskFull: value });
    setIsDiskFull(value);
  }

  return (
    <Section title="Rides">
      <ListGroup>
        <ListRow
          title="Load sample rides"
          subtitle="Replaces this scooter's rides and learned range, then reloads the app"
          onPress={() => void loadSampleRides()}
        />
        <SwitchRow title="Fail ride database writes" value={isDiskFull} onChange={changeDiskFull} />
      </ListGroup>
    </Section>
  );
}
