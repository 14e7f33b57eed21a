import { IS_ANDROID, phone } from './phoneState';

class NativeResponse extends globalThis.expo.SharedObject {
  source!: Response;
  readonly controller = new AbortController();

  get status() {
    return this.source.status;
  }

  get _rawHeaders() {
    return [...this.source.headers];
  }

  text() {
    if (!phone.isResponseBodyStalled) return this.source.text();
    return new Promise((_resolve, reject) => {
      // Android waits for a completed body only, so it ignores a cancellation.
      if (!IS_ANDROID) this.controller.signal.addEventListener('abort', reject);
    });
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init: RequestInit, bodyBytes: Uint8Array | null) {
    const body = bodyBytes && Buffer.from(bodyBytes).toString();
    const { signal } = this.response.controller;
    this.response.source = await phone.server.fetch(new Request(url, { ...init, body, signal }));
  }

  cancel() {
    this.response.controller.abort();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };

/** Replaces the download of expo-file-system's own in-memory mock, which writes fixed bytes. */
export async function downloadFileAsync(
  url: string,
  destination: { uri: string; write(bytes: Uint8Array): void },
) {
  const response = await phone.server.fetch(new Request(url));
  if (!response.ok) throw new Error(`Unable to download: response has status ${response.status}`);
  destination.write(new Uint8Array(await response.arrayBuffer()));
  return destination.uri;
}
