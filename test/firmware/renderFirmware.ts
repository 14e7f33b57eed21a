import type { FakeScooterOptions } from '../fakeScooter/FakeScooter';
import type { FakeServices } from '../fakeServices';
import { renderConnectedApp } from '../renderApp';

/** Opens the Firmware screen for a locked scooter, with version 2.4.1 on offer. */
export function renderFirmware(
  scooterOptions?: FakeScooterOptions,
  prepareServices?: (services: FakeServices) => void,
) {
  return renderConnectedApp({ locked: true, ...scooterOptions }, '/firmware', (services) => {
    services.server.publishRelease();
    prepareServices?.(services);
  });
}
