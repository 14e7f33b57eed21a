import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { ChoiceRow } from './ChoiceRow';
import { ListGroup, Section, SwitchRow } from '../../src/components/ui';
import type { OwnerAuthenticationResult } from '../../src/services/phone';
import type { DevServices } from '../devServices';

const AUTHENTICATION_OPTIONS = [
  { value: 'authenticated', label: 'Passes' },
  { value: 'rejected', label: 'Fails' },
  { value: 'unavailable', label: 'Not set' },
] as const;

export function PhoneSection({ services }: { services: DevServices }): ReactElement {
  const { appLifecycle, ownerAuthenticator } = services;
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const [result, setResult] = useState<OwnerAuthenticationResult>('authenticated');

  function changeResult(nextResult: OwnerAuthenticationResult): void {
    ownerAuthenticator.setResult(nextResult);
    setResult(nextResult);
  }

  return (
    <Section title="Phone">
      <ListGroup>
        <SwitchRow
          title="App in background"
          value={!isInForeground}
          onChange={(isInBackground) => appLifecycle.setForeground(!isInBackground)}
        />
        <ChoiceRow
          label="Screen lock check"
          options={AUTHENTICATION_OPTIONS}
          value={result}
          onChange={changeResult}
        />
      </ListGroup>
    </Section>
  );
}
