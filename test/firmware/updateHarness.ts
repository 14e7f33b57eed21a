import type { FakeScooter, FakeScooterOptions } from '../fakeScooter/FakeScooter';
import { advanceTime, createConnectedHarness } from '../sessionHarness';

const MAX_JOB_DURATION_MS = 15 * 60_000;
const TIME_STEP_MS = 500;

/** The stores as the Firmware screen finds them: a locked scooter, and version 2.4.1 on offer. */
export async function createUpdateHarness(
  scooterOptions?: FakeScooterOptions,
  publishedImage?: Uint8Array<ArrayBuffer>,
) {
  const context = await createConnectedHarness({ locked: true, ...scooterOptions });
  const { release, image } = context.services.server.publishRelease({ image: publishedImage });
  const getState = () => context.harness.stores.firmwareStore.getState();

  async function startMonitoring() {
    const stopMonitoring = getState().startMonitoring();
    await advanceTime();
    return stopMonitoring;
  }

  /** Advances the time until `action` has settled, and returns the job. */
  async function runUpdate(action = getState().startUpdate) {
    let isSettled = false;
    const result = action().finally(() => (isSettled = true));
    for (let elapsedMs = 0; !isSettled; elapsedMs += TIME_STEP_MS) {
      if (elapsedMs > MAX_JOB_DURATION_MS) throw new Error(`Job still runs after ${elapsedMs} ms`);
      await advanceTime(TIME_STEP_MS);
    }
    await result;
    return getState().job;
  }

  const stopMonitoring = await startMonitoring();
  return { ...context, release, image, getState, runUpdate, startMonitoring, stopMonitoring };
}

/** Calls `action` once, and drops that packet, when the scooter holds at least `byteCount` bytes. */
export function interruptTransferAt(scooter: FakeScooter, byteCount: number, action: () => void) {
  scooter.faults.interceptFirmwarePacket = (packet) => {
    if (scooter.firmwareReceiver.receivedBytes < byteCount) return packet;
    scooter.faults.interceptFirmwarePacket = (nextPacket) => nextPacket;
    action();
    return null;
  };
}

export function getPacketOffset(packet: Uint8Array) {
  return new DataView(packet.buffer, packet.byteOffset).getUint32(0, true);
}

/** Returns an array that collects the offset of every later data packet. */
export function recordPacketOffsets(scooter: FakeScooter) {
  const offsets: number[] = [];
  scooter.faults.interceptFirmwarePacket = (packet) => {
    offsets.push(getPacketOffset(packet));
    return packet;
  };
  return offsets;
}
