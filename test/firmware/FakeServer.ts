import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { createRandomBytes } from './random';
import type { CrashReport } from '../../src/services/api/apiClient';
import type { FirmwareRelease } from '../../src/types/firmware';
import type { ModelCode } from '../../src/types/scooter';
import { rejectOnAbort } from '../../src/utils/rejectOnAbort';

export const FAKE_SERVER_URL = 'https://firmware.invalid';

const IMAGE_PATH = '/firmware/files/image.bin';

interface ReleaseOptions {
  version?: string;
  notes?: string;
  image?: Uint8Array<ArrayBuffer>;
}

export function computeSha256(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs)));
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
}

/** Answers the HTTP API in process, with the same release for every model. */
export class FakeServer {
  readonly requests: Request[] = [];
  readonly crashReports: CrashReport[] = [];
  delayMs = 0;
  /** While set, every request gets this response. */
  fixedResponse: { status: number; body: unknown } | null = null;
  /** While set, the release's `sha256` does not match its image. */
  hasWrongHash = false;

  private published: Required<ReleaseOptions> | null = null;

  get downloadCount(): number {
    return this.requests.filter(({ url }) => url.endsWith(IMAGE_PATH)).length;
  }

  /** Returns the release as a `premiumA` scooter gets it. */
  publishRelease({
    version = '2.4.1',
    notes = 'Smoother brake curve',
    image = createRandomBytes(32 * 1024),
  }: ReleaseOptions = {}): { release: FirmwareRelease; image: Uint8Array<ArrayBuffer> } {
    this.published = { version, notes, image };
    return { release: this.describeRelease(this.published, 'premiumA'), image };
  }

  withdrawRelease(): void {
    this.published = null;
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    this.requests.push(request);
    if (this.delayMs > 0) await waitUnlessAborted(this.delayMs, request.signal);
    if (this.fixedResponse) {
      return createJsonResponse(this.fixedResponse.body, this.fixedResponse.status);
    }

    const { pathname, searchParams } = new URL(request.url);
    if (pathname === '/crash' && request.method === 'POST') {
      this.crashReports.push(await request.json());
      return new Response(null, { status: 204 });
    }
    if (pathname === '/firmware/latest') {
      const modelCode = searchParams.get('model') as ModelCode;
      return this.published
        ? createJsonResponse(this.describeRelease(this.published, modelCode))
        : createJsonResponse({ code: 'NO_RELEASE' }, 404);
    }
    if (pathname === IMAGE_PATH && this.published) return new Response(this.published.image);
    return createJsonResponse({ detail: 'Not Found' }, 404);
  };

  private describeRelease(
    { version, notes, image }: Required<ReleaseOptions>,
    modelCode: ModelCode,
  ): FirmwareRelease {
    return {
      modelCode,
      version,
      notes,
      fileUrl: FAKE_SERVER_URL + IMAGE_PATH,
      sizeBytes: image.length,
      sha256: this.hasWrongHash ? '0'.repeat(64) : computeSha256(image),
    };
  }
}
