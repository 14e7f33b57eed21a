import { range } from 'd3-array';

import type { Ride } from '../../src/services/rides/ride';
import type { Timestamp } from '../../src/types/scooter';

const DURATION_MS = 24 * 60_000;

/** A ride of 6.4 km in 24 min, from 90 % to 78 %. */
export function createRide(startedAt: Timestamp, sampleCount = 3): Ride {
  return {
    startedAt,
    endedAt: startedAt + DURATION_MS,
    distanceM: 6400,
    measurements: {
      topSpeedKmh: 19.8,
      startBatteryPct: 90,
      endBatteryPct: 78,
      energyWh: 86,
      measuredDistanceM: 6400,
    },
    samples: range(sampleCount).map((index) => ({
      offsetMs: Math.round((DURATION_MS * index) / (sampleCount - 1)),
      speedKmh: 15.5 + (index % 2),
      batteryPct: 90 - Math.round((12 * index) / (sampleCount - 1)),
      followsGap: false,
    })),
  };
}
