import { FakeScooter, type FakeScooterOptions } from '../fakeScooter/FakeScooter';
import type { FakeServices } from '../fakeServices';
import { createPreparedServices, renderApp } from '../renderApp';

/** Opens the Firmware screen for a locked scooter, with version 2.4.1 on offer. */
export async function renderFirmware(
  scooterOptions?: FakeScooterOptions,
  prepareServices?: (services: FakeServices) => void,
) {
  const scooter = new FakeScooter({ locked: true, ...scooterOptions });
  const services = await createPreparedServices([scooter], [scooter]);
  services.server.publishRelease();
  prepareServices?.(services);
  await renderApp(services, '/firmware');
  return { scooter, services };
}
