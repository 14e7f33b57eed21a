import type { ModelCode } from '../../src/types/scooter';
import type { FakeScooterOptions } from '../../test/fakeScooter/FakeScooter';

/** In the order in which a scan finds them. */
export const SAMPLE_SCOOTERS = {
  premiumA: { modelCode: 'premiumA', serial: '4B1E', code: '888888', rssi: -52 },
  premiumB: {
    modelCode: 'premiumB',
    serial: '7F21',
    code: '888888',
    rssi: -66,
    batteryPct: 34,
    totalM: 2_318_400,
    maxSpeedRange: { min: 10, max: 45 },
    maxSpeedKmh: 35,
  },
  premiumAPlus: {
    modelCode: 'premiumAPlus',
    serial: 'A5D0',
    code: '012345',
    rssi: -76,
    batteryPct: 96,
    totalM: 57_900,
    maxSpeedRange: { min: 5, max: 30 },
    maxSpeedKmh: 25,
    locked: true,
  },
  standard: {
    modelCode: 'standard',
    serial: '03C9',
    code: '888888',
    rssi: -86,
    batteryPct: 61,
    totalM: 310_200,
    maxSpeedRange: { min: 5, max: 20 },
  },
} satisfies Record<ModelCode, FakeScooterOptions>;
