import { FakeServer } from '../../test/firmware/FakeServer';
import { createRandomBytes } from '../../test/firmware/random';

export type StandInFault = 'none' | 'delay' | 'timeout' | 'serverError' | 'wrongHash' | 'noRelease';

type ServerFaults = Pick<FakeServer, 'delayMs' | 'fixedResponse' | 'hasWrongHash'>;

const NO_FAULTS: ServerFaults = { delayMs: 0, fixedResponse: null, hasWrongHash: false };

const FAULTS: Record<StandInFault, Partial<ServerFaults>> = {
  none: {},
  delay: { delayMs: 4000 },
  timeout: { delayMs: 60_000 },
  serverError: { fixedResponse: { status: 503, body: { code: 'DATABASE_UNAVAILABLE' } } },
  wrongHash: { hasWrongHash: true },
  noRelease: { fixedResponse: { status: 404, body: { code: 'NO_RELEASE' } } },
};

/** Runs inside the app's process, so it needs no port and also works on a phone. */
export function createStandInServer(): FakeServer {
  const server = new FakeServer();
  server.publishRelease({ version: '2.4.1', image: createRandomBytes(256 * 1024) });
  return server;
}

export function applyStandInFault(server: FakeServer, fault: StandInFault): void {
  Object.assign(server, NO_FAULTS, FAULTS[fault]);
}
