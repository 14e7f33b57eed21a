import { getVoltageV } from './battery';
import type { FakeScooterState } from './scooterState';

export function encodeFrame(state: FakeScooterState): Uint8Array {
  const view = new DataView(new ArrayBuffer(20));
  view.setUint8(0, Math.round(state.batteryPct));
  view.setUint16(1, Math.round(state.speedKmh * 10), true);
  view.setUint16(3, Math.round(getVoltageV(state.batteryType, state.batteryPct) * 10), true);
  view.setInt16(5, Math.round(state.boardTempC * 10), true);
  view.setUint32(7, Math.round(state.tripM), true);
  view.setUint32(11, Math.floor(Math.round(state.totalM) / 100), true);
  view.setInt16(15, Math.round(state.currentA * 100), true);
  view.setUint16(17, Math.round(state.powerW), true);
  view.setUint8(19, (state.locked ? 0b01 : 0) | (state.zeroStart ? 0b10 : 0));
  return new Uint8Array(view.buffer);
}
