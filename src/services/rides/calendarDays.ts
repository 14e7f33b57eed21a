import { groups, range, sum } from 'd3-array';

import type { RideSummary } from './ride';
import type { Timestamp } from '../../types/scooter';

const WEEK_DAY_COUNT = 7;

export interface WeekTotals {
  /** Oldest first; the last element is today. */
  days: { dayStart: Timestamp; distanceM: number }[];
  distanceM: number;
  rideCount: number;
}

/** Local midnight, `dayOffset` calendar days after the day of `timestamp`. */
export function getStartOfDay(timestamp: Timestamp, dayOffset = 0): Timestamp {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** The start of the 7 days that end with the day of `now`. */
export function getStartOfLastSevenDays(now: Timestamp): Timestamp {
  return getStartOfDay(now, 1 - WEEK_DAY_COUNT);
}

/** A ride belongs to the day on which it started. The order of `rides` is preserved. */
export function groupRidesByDay(rides: RideSummary[]): [Timestamp, RideSummary[]][] {
  return groups(rides, (ride) => getStartOfDay(ride.startedAt));
}

export function calculateWeekTotals(rides: RideSummary[], now: Timestamp): WeekTotals {
  const ridesByDay = new Map(groupRidesByDay(rides));
  const dayStarts = range(WEEK_DAY_COUNT).map((index) =>
    getStartOfDay(getStartOfLastSevenDays(now), index),
  );
  const days = dayStarts.map((dayStart) => ({
    dayStart,
    distanceM: sum(ridesByDay.get(dayStart) ?? [], (ride) => ride.distanceM),
  }));
  return {
    days,
    distanceM: sum(days, (day) => day.distanceM),
    rideCount: sum(dayStarts, (dayStart) => ridesByDay.get(dayStart)?.length),
  };
}
