import { calculateWeekTotals, getStartOfLastSevenDays, type WeekTotals } from './calendarDays';
import type { Checkpoint } from './checkpoint';
import type { Ride, RideSample, RideSummary } from './ride';
import { migrateDatabase, RIDE_MIGRATIONS } from './rideMigrations';
import type { SqlDatabase, SqlDatabaseFile, SqlValue } from './sqlDatabase';
import type { Timestamp } from '../../types/scooter';
import { createTaskQueue } from '../../utils/taskQueue';

export const RIDE_PAGE_SIZE = 30;

/** Operations take effect in the order of their calls, and reject when the database fails. */
export interface RideRepository {
  /** The `limit` newest rides that started before `before`, newest first. */
  listRides(scooterId: string, limit: number, before?: Timestamp): Promise<RideSummary[]>;
  getWeekTotals(scooterId: string, now: Timestamp): Promise<WeekTotals>;
  getRide(scooterId: string, startedAt: Timestamp): Promise<Ride | null>;
  getCheckpoint(scooterId: string): Promise<Checkpoint | null>;
  /** Writes both atomically. A ride replaces a stored ride with the same `startedAt`. */
  saveCheckpoint(scooterId: string, checkpoint: Checkpoint, rides: Ride[]): Promise<void>;
  /** Ends every scooter's active ride and discards its last counter reading. */
  resetRecorders(): Promise<void>;
  deleteRide(scooterId: string, startedAt: Timestamp): Promise<void>;
  /** Keeps the learned range. */
  deleteAllRides(scooterId: string): Promise<void>;
  deleteScooterData(scooterId: string): Promise<void>;
  /** Deletes the data of all scooters. This also works when the file is corrupt. */
  deleteDatabase(): Promise<void>;
}

type Statement = [sql: string, parameters: SqlValue[]];
type SummaryRow = Omit<RideSummary, 'measurements'> & { measurements: string };
type SampleTuple = [offsetMs: number, speedKmh: number, batteryPct: number, followsGap: number];

const SUMMARY_COLUMNS =
  'started_at AS startedAt, ended_at AS endedAt, distance_m AS distanceM, measurements';
const DELETE_RIDES = 'DELETE FROM rides WHERE scooter_id = ?';
const DISCARD_ACTIVE_RIDE = `UPDATE checkpoints
  SET recorder_state = json_replace(recorder_state, '$.activeRide', NULL) WHERE scooter_id = ?`;

/** Opens the database on first use. After a failed attempt, the next operation tries again. */
export function createRideRepository(file: SqlDatabaseFile): RideRepository {
  let connection: SqlDatabase | null = null;
  // A transaction covers the whole connection, so operations must not overlap.
  const enqueueTask = createTaskQueue();

  async function getConnection(): Promise<SqlDatabase> {
    if (connection) return connection;
    const database = await file.openDatabase();
    // Without this, a deleted ride stays readable in the file's free pages.
    await database.executeScript('PRAGMA secure_delete = ON');
    await migrateDatabase(database, RIDE_MIGRATIONS);
    connection = database;
    return database;
  }

  function queryRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return enqueueTask(async () => (await getConnection()).queryRows<Row>(sql, parameters));
  }

  function runStatements(statements: Statement[]): Promise<void> {
    return enqueueTask(async () => {
      const database = await getConnection();
      await database.runTransaction(async () => {
        for (const statement of statements) await database.runStatement(...statement);
      });
    });
  }

  return {
    async listRides(scooterId, limit, before = Number.MAX_SAFE_INTEGER) {
      const rows = await queryRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM rides
         WHERE scooter_id = ? AND started_at < ? ORDER BY started_at DESC LIMIT ?`,
        [scooterId, before, limit],
      );
      return rows.map(decodeSummary);
    },

    async getWeekTotals(scooterId, now) {
      const rows = await queryRows<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM rides WHERE scooter_id = ? AND started_at >= ?`,
        [scooterId, getStartOfLastSevenDays(now)],
      );
      return calculateWeekTotals(rows.map(decodeSummary), now);
    },

    async getRide(scooterId, startedAt) {
      const [row] = await queryRows<SummaryRow & { samples: string }>(
        `SELECT ${SUMMARY_COLUMNS}, samples FROM rides WHERE scooter_id = ? AND started_at = ?`,
        [scooterId, startedAt],
      );
      return row ? { ...decodeSummary(row), samples: decodeSamples(row.samples) } : null;
    },

    async getCheckpoint(scooterId) {
      const [row] = await queryRows<Record<keyof Checkpoint, string>>(
        `SELECT range_state AS "range", counter_state AS counters, recorder_state AS recorder
         FROM checkpoints WHERE scooter_id = ?`,
        [scooterId],
      );
      if (!row) return null;
      return {
        range: JSON.parse(row.range),
        counters: JSON.parse(row.counters),
        recorder: JSON.parse(row.recorder),
      };
    },

    saveCheckpoint: (scooterId, { range, counters, recorder }, rides) =>
      runStatements([
        ...rides.map((ride) => createRideUpsert(scooterId, ride)),
        [
          `REPLACE INTO checkpoints (scooter_id, range_state, counter_state, recorder_state)
           VALUES (?, ?, ?, ?)`,
          [scooterId, JSON.stringify(range), JSON.stringify(counters), JSON.stringify(recorder)],
        ],
      ]),

    resetRecorders: () =>
      runStatements([
        ["UPDATE checkpoints SET counter_state = 'null', recorder_state = 'null'", []],
      ]),

    deleteRide: (scooterId, startedAt) =>
      runStatements([
        [`${DELETE_RIDES} AND started_at = ?`, [scooterId, startedAt]],
        [
          `${DISCARD_ACTIVE_RIDE} AND json_extract(recorder_state, '$.activeRide.startedAt') = ?`,
          [scooterId, startedAt],
        ],
      ]),

    deleteAllRides: (scooterId) =>
      runStatements([
        [DELETE_RIDES, [scooterId]],
        [DISCARD_ACTIVE_RIDE, [scooterId]],
      ]),

    deleteScooterData: (scooterId) =>
      runStatements([
        [DELETE_RIDES, [scooterId]],
        ['DELETE FROM checkpoints WHERE scooter_id = ?', [scooterId]],
      ]),

    deleteDatabase: () =>
      enqueueTask(() => {
        connection = null;
        return file.deleteDatabase();
      }),
  };
}

function createRideUpsert(scooterId: string, ride: Ride): Statement {
  const { startedAt, endedAt, distanceM, measurements, samples } = ride;
  return [
    `REPLACE INTO rides (scooter_id, started_at, ended_at, distance_m, measurements, samples)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      scooterId,
      startedAt,
      endedAt,
      distanceM,
      JSON.stringify(measurements),
      encodeSamples(samples),
    ],
  ];
}

function decodeSummary({ startedAt, endedAt, distanceM, measurements }: SummaryRow): RideSummary {
  return { startedAt, endedAt, distanceM, measurements: JSON.parse(measurements) };
}

function encodeSamples(samples: RideSample[]): string {
  const tuples = samples.map((sample): SampleTuple => [
    sample.offsetMs,
    sample.speedKmh,
    sample.batteryPct,
    Number(sample.followsGap),
  ]);
  return JSON.stringify(tuples);
}

function decodeSamples(json: string): RideSample[] {
  const tuples: SampleTuple[] = JSON.parse(json);
  return tuples.map(([offsetMs, speedKmh, batteryPct, followsGap]) => ({
    offsetMs,
    speedKmh,
    batteryPct,
    followsGap: followsGap === 1,
  }));
}
