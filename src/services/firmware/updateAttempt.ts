import { evaluatePreconditions, findUnmetPrecondition, readPhoneBatteryPct } from './preconditions';
import { trackProgress } from './progressTracker';
import type { ReleaseRepository } from './releaseRepository';
import { transferImage } from './transfer';
import type { FirmwareJob, FirmwareRelease, UpdateError } from '../../types/firmware';
import { waitForState } from '../../utils/waitForState';
import { type ActionErrorCode, isOutcomeUnknown } from '../scooter/actionResult';
import { getFreshTelemetry } from '../scooter/safetyRules';
import type { ScooterConnection } from '../scooter/scooterConnection';
import type { ScooterSession } from '../scooter/scooterSession';
import { selectIsLive, type SessionState } from '../scooter/sessionState';
import type { Services } from '../services';

// Three retries together span the session's reconnection window of 2 min.
const RECONNECT_TIMEOUT_MS = 40_000;
const DISCONNECT_TIMEOUT_MS = 10_000;
const RESTART_TIMEOUT_MS = 120_000;

/** A retry cannot overcome these replies. */
const FINAL_ERRORS: Partial<Record<ActionErrorCode, UpdateError>> = {
  LOW_BATTERY: 'scooterBattery',
  MOVING: 'standstill',
  NOT_LOCKED: 'lock',
  RANGE: 'rejected',
  UNSUPPORTED: 'rejected',
};

export interface UpdateContext {
  services: Services;
  session: ScooterSession;
  repository: ReleaseRepository;
  release: FirmwareRelease;
  updateJob(changes: Partial<FirmwareJob>): void;
}

/** False while the session reconnects, or will do so when Bluetooth is switched on again. */
function hasReconnectionEnded(state: SessionState): boolean {
  const { connection } = state;
  if (connection.status === 'disconnected') return connection.reason !== 'bluetoothUnavailable';
  return connection.status === 'codeRequired' || selectIsLive(state);
}

function isReleaseInstalled({ session, release }: UpdateContext): boolean {
  return session.store.getState().deviceInfo?.firmwareVersion === release.version;
}

async function checkPreconditions({
  services,
  session,
}: UpdateContext): Promise<UpdateError | null> {
  const phoneBatteryPct = await readPhoneBatteryPct(services.phoneBattery);
  const telemetry = getFreshTelemetry(session.store.getState());
  const precondition = findUnmetPrecondition(evaluatePreconditions(telemetry, phoneBatteryPct));
  return precondition === 'connection' ? 'transferFailed' : precondition;
}

async function sendImage(
  { release, updateJob }: UpdateContext,
  connection: ScooterConnection,
  image: Uint8Array,
): Promise<UpdateError | null> {
  const { version, sizeBytes, sha256 } = release;
  const reply = await connection.sendCommand({ op: 'beginUpdate', version, sizeBytes, sha256 });
  if (!reply.ok) return FINAL_ERRORS[reply.err] ?? 'transferFailed';

  const { offset, windowBytes } = reply;
  // A refused priority only makes the transfer slower.
  await connection.setPriority('high').catch(() => {});
  const onProgress = trackProgress(offset, sizeBytes, updateJob);
  const result = await transferImage(connection, image, { offset, windowBytes, onProgress });
  if (result !== 'completed') {
    // Closing discards queued packets and resets the priority. The session reconnects.
    connection.close();
    return 'transferFailed';
  }
  await connection.setPriority('balanced').catch(() => {});
  return null;
}

async function commitImage(
  context: UpdateContext,
  connection: ScooterConnection,
): Promise<UpdateError | null> {
  const { session, updateJob } = context;
  updateJob({ state: 'verifying', remainingSeconds: null });
  const reply = await connection.sendCommand({ op: 'commitUpdate' });
  if (!reply.ok && !isOutcomeUnknown(reply.err)) return FINAL_ERRORS[reply.err] ?? 'transferFailed';

  // Closing at once could reconnect to the old firmware before the scooter restarts.
  await waitForState(session.store, () => connection.signal.aborted, DISCONNECT_TIMEOUT_MS);
  connection.close();
  await waitForState(session.store, hasReconnectionEnded, RESTART_TIMEOUT_MS);
  if (isReleaseInstalled(context)) return null;
  return session.getConnection() ? 'transferFailed' : 'unconfirmed';
}

/** Resolves to `null` once the scooter reports the new version. Only `transferFailed` is retried. */
export async function runUpdateAttempt(context: UpdateContext): Promise<UpdateError | null> {
  const { session, repository, release, updateJob } = context;
  updateJob({ state: 'transferring', isReconnecting: !selectIsLive(session.store.getState()) });
  await waitForState(session.store, hasReconnectionEnded, RECONNECT_TIMEOUT_MS);
  // An earlier `commitUpdate` may have succeeded although its reply was lost.
  if (isReleaseInstalled(context)) return null;
  const connection = session.getConnection();
  if (!connection) return 'transferFailed';
  updateJob({ isReconnecting: false });

  const image = await repository.readImage(release);
  if (!image) return 'invalidFile';
  return (
    (await checkPreconditions(context)) ??
    (await sendImage(context, connection, image)) ??
    (await commitImage(context, connection))
  );
}
