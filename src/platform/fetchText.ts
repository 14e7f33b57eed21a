import { rejectOnAbort } from '../utils/rejectOnAbort';

/**
 * Resolves once the whole body has arrived. On Android, Expo's `response.text()` never settles if
 * the request is aborted or the connection fails after the headers, which would defeat a timeout.
 */
export async function fetchText(request: Request): Promise<Response> {
  const response = await fetch(request);
  const body = await rejectOnAbort(response.text(), request.signal);
  return new Response(body || null, { status: response.status, headers: response.headers });
}
