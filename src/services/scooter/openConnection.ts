import { ScooterConnection } from './scooterConnection';
import { LinkError, type LinkConnection, type ScooterLink } from './scooterLink';
import { TimeoutError, withTimeout } from '../../utils/withTimeout';

const CONNECT_TIMEOUT_MS = 10_000;
const PAIRING_TIMEOUT_MS = 30_000;
const MIN_MTU = 185;
const PROTOCOL_VERSION = 1;

const CONNECT_FAILURES = [
  'connectionFailed',
  'mtuTooSmall',
  'pairingDeclined',
  'pairingTimeout',
  'unsupportedProtocol',
] as const;

/** Only `connectionFailed` is retried automatically. */
export type ConnectFailure = (typeof CONNECT_FAILURES)[number];

export function isConnectFailure(reason: string): reason is ConnectFailure {
  return CONNECT_FAILURES.some((failure) => failure === reason);
}

export type OpenConnectionResult =
  { ok: true; connection: ScooterConnection } | { ok: false; failure: ConnectFailure };

async function performHandshake(
  link: ScooterLink,
  linkConnection: LinkConnection,
): Promise<ConnectFailure | null> {
  if (linkConnection.mtu < MIN_MTU) return 'mtuTooSmall';
  try {
    // This read needs an encrypted link, so the operating system pairs on first use.
    const pendingRead = link.read(linkConnection, 'protocolVersion');
    const version = await withTimeout(pendingRead, PAIRING_TIMEOUT_MS);
    return version.length === 1 && version[0] === PROTOCOL_VERSION ? null : 'unsupportedProtocol';
  } catch (error) {
    if (error instanceof TimeoutError) return 'pairingTimeout';
    if (error instanceof LinkError && error.kind === 'pairingDeclined') return 'pairingDeclined';
    return 'connectionFailed';
  }
}

/** `controller` spans the attempt and the connection. It aborts when either one ends. */
export async function openConnection(
  link: ScooterLink,
  scooterId: string,
  controller: AbortController,
): Promise<OpenConnectionResult> {
  function failAttempt(failure: ConnectFailure): OpenConnectionResult {
    controller.abort();
    return { ok: false, failure };
  }

  const pendingConnect = link.connect(scooterId, {
    signal: controller.signal,
    onDisconnect: () => controller.abort(),
  });
  const linkConnection = await withTimeout(pendingConnect, CONNECT_TIMEOUT_MS).catch(() => null);
  if (!linkConnection) return failAttempt('connectionFailed');

  const handshakeFailure = await performHandshake(link, linkConnection);
  if (handshakeFailure) return failAttempt(handshakeFailure);
  if (controller.signal.aborted) return failAttempt('connectionFailed');

  return { ok: true, connection: new ScooterConnection(link, linkConnection, controller) };
}
