import type { Telemetry } from '../../types/scooter';

const FRAME_LENGTH_BYTES = 20;
const LOCKED_FLAG = 0b01;
const ZERO_START_FLAG = 0b10;

export type TelemetryValues = Omit<Telemetry, 'scooterId' | 'ts'>;

/** Returns `null` for a frame of another length, or with `batteryPct` above 100. */
export function decodeTelemetryFrame(frame: Uint8Array): TelemetryValues | null {
  if (frame.byteLength !== FRAME_LENGTH_BYTES) return null;

  const view = new DataView(frame.buffer, frame.byteOffset, frame.byteLength);
  const batteryPct = view.getUint8(0);
  if (batteryPct > 100) return null;

  const flags = view.getUint8(19);
  return {
    batteryPct,
    speedKmh: view.getUint16(1, true) / 10,
    voltageV: view.getUint16(3, true) / 10,
    boardTempC: view.getInt16(5, true) / 10,
    tripKm: view.getUint32(7, true) / 1000,
    totalKm: view.getUint32(11, true) / 10,
    currentA: view.getInt16(15, true) / 100,
    powerW: view.getUint16(17, true),
    locked: (flags & LOCKED_FLAG) !== 0,
    zeroStart: (flags & ZERO_START_FLAG) !== 0,
  };
}
