import Joi from 'joi';
import createClient from 'openapi-fetch';

import { releaseSchema } from './releaseSchema';
import type { components, paths } from './schema';
import type { FirmwareRelease } from '../../types/firmware';
import type { ModelCode } from '../../types/scooter';
import { validateValue } from '../../utils/validateValue';

const REQUEST_TIMEOUT_MS = 10_000;

const noReleaseSchema = Joi.object<components['schemas']['NoRelease'], true>({
  code: Joi.string().valid('NO_RELEASE'),
});

export type CrashReport = components['schemas']['CrashReport'];

export type LatestReleaseResult =
  | { kind: 'release'; release: FirmwareRelease }
  /** The server itself confirmed that the model has no release. */
  | { kind: 'noRelease' }
  | { kind: 'unavailable' };

/** No method rejects. */
export interface ApiClient {
  getLatestRelease(modelCode: ModelCode): Promise<LatestReleaseResult>;
  /** Drops `report` if the request fails. */
  postCrashReport(report: CrashReport): Promise<void>;
}

export type FetchFunction = (request: Request) => Promise<Response>;

interface ApiClientOptions {
  /** If it is missing or blank, every call fails without a request. */
  baseUrl: string | undefined;
  fetch: FetchFunction;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const baseUrl = options.baseUrl?.trim();
  // A cookie from a proxy or CDN would link one phone's requests together.
  const client = createClient<paths>({ baseUrl, fetch: options.fetch, credentials: 'omit' });

  /** Resolves to `null` after a timeout, a network error or a 2xx body that is not JSON. */
  async function sendRequest<T>(send: (signal: AbortSignal) => Promise<T>): Promise<T | null> {
    if (!baseUrl) return null;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await send(controller.signal);
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async getLatestRelease(modelCode) {
      const reply = await sendRequest((signal) =>
        client.GET('/firmware/latest', { params: { query: { model: modelCode } }, signal }),
      );
      if (reply?.response.status === 404 && validateValue(reply.error, noReleaseSchema)) {
        return { kind: 'noRelease' };
      }
      const release = validateValue(reply?.data, releaseSchema);
      return release?.modelCode === modelCode
        ? { kind: 'release', release }
        : { kind: 'unavailable' };
    },

    async postCrashReport(report) {
      await sendRequest((signal) => client.POST('/crash', { body: report, signal }));
    },
  };
}
