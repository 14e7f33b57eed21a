import type { ReactElement } from 'react';

import { Button, Section } from '../../src/components/ui';
import type { Simulator } from '../simulator/simulator';

export function ResetSection({ simulator }: { simulator: Simulator }): ReactElement {
  return (
    <Section title="Reset">
      <Button
        label="Reset scooters and app data"
        variant="dangerSecondary"
        size="small"
        onPress={() => void simulator.resetData()}
      />
    </Section>
  );
}
