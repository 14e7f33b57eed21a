import { createFakeFirmwareFiles } from './fakeFirmwareFiles';
import { FAKE_SERVER_URL, FakeServer } from './FakeServer';
import { createApiClient } from '../../src/services/api/apiClient';

/** The real API client and an in-memory file store, both connected to `server`. */
export function createFakeServerServices() {
  const server = new FakeServer();
  return {
    server,
    apiClient: createApiClient({ baseUrl: FAKE_SERVER_URL, fetch: server.fetch }),
    firmwareFiles: createFakeFirmwareFiles(server.fetch),
  };
}
