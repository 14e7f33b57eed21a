import type { RideSample } from './ride';

export const MAX_SAMPLE_COUNT = 240;

/** The mean of `frameCount` frames. */
interface Bucket extends RideSample {
  frameCount: number;
}

/** Holds one bucket per `intervalMs`. The interval doubles whenever the buffer overflows. */
export interface SampleBuffer {
  intervalMs: number;
  buckets: Bucket[];
}

export const EMPTY_SAMPLE_BUFFER: SampleBuffer = { intervalMs: 1000, buckets: [] };

export function addSample(buffer: SampleBuffer, sample: RideSample): SampleBuffer {
  let { intervalMs } = buffer;
  const tail = [...buffer.buckets.slice(-1), { ...sample, frameCount: 1 }];
  let buckets = buffer.buckets.slice(0, -1).concat(mergeByInterval(tail, intervalMs));
  while (buckets.length > MAX_SAMPLE_COUNT) {
    intervalMs *= 2;
    buckets = mergeByInterval(buckets, intervalMs);
  }
  return { intervalMs, buckets };
}

export function getSamples(buffer: SampleBuffer, maxOffsetMs: number): RideSample[] {
  return buffer.buckets
    .filter((bucket) => bucket.offsetMs <= maxOffsetMs)
    .map(({ offsetMs, speedKmh, batteryPct, followsGap }) => ({
      offsetMs,
      speedKmh: Math.round(speedKmh * 10) / 10,
      batteryPct: Math.round(batteryPct * 10) / 10,
      followsGap,
    }));
}

function mergeByInterval(buckets: Bucket[], intervalMs: number): Bucket[] {
  const getIntervalIndex = (bucket: Bucket): number => Math.floor(bucket.offsetMs / intervalMs);
  const merged: Bucket[] = [];
  for (const bucket of buckets) {
    const last = merged.at(-1);
    if (last && getIntervalIndex(bucket) <= getIntervalIndex(last)) {
      merged[merged.length - 1] = mergeBuckets(last, bucket);
    } else {
      merged.push(bucket);
    }
  }
  return merged;
}

function mergeBuckets(first: Bucket, second: Bucket): Bucket {
  const frameCount = first.frameCount + second.frameCount;
  const getMean = (key: 'speedKmh' | 'batteryPct'): number =>
    (first[key] * first.frameCount + second[key] * second.frameCount) / frameCount;
  return {
    offsetMs: first.offsetMs,
    speedKmh: getMean('speedKmh'),
    batteryPct: getMean('batteryPct'),
    followsGap: first.followsGap || second.followsGap,
    frameCount,
  };
}
