import { assertForAllScenarios } from './scenario';
import type { Simulation } from './Simulation';

const CODE_PATTERN = /(?<![\d.])(7319|5826)\d\d(?!\d)/;
const CODE_DELETING_ACTIONS = ['forget', 'submitCodeWithoutRemember'];

function getNetworkTraffic({ services }: Simulation) {
  const requests = services.server.requests.map((request) => [request.url, [...request.headers]]);
  return JSON.stringify([requests, services.server.crashReports]);
}

/** Collects the arguments of every write to AsyncStorage and SQLite. */
function recordPlainWrites({ services: { keyValueStorage, rideDatabase } }: Simulation) {
  const writes: unknown[] = [];
  const { setItem } = keyValueStorage;
  const { openDatabase } = rideDatabase;
  keyValueStorage.setItem = (...args) => {
    writes.push(args);
    return setItem(...args);
  };
  rideDatabase.openDatabase = async () => {
    const database = await openDatabase();
    return {
      ...database,
      runStatement(...args) {
        writes.push(args);
        return database.runStatement(...args);
      },
    };
  };
  return writes;
}

test('never loses a remembered code', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    const rememberedScooters = new Set(simulation.scooters);
    let scooterBeforeStep = simulation.scooters[1];
    await runSteps(({ name }) => {
      if (CODE_DELETING_ACTIONS.includes(name)) rememberedScooters.delete(scooterBeforeStep);
      scooterBeforeStep = simulation.selectedScooter;
    });

    await simulation.harness.restartApp();
    await simulation.stopFaults();

    for (const scooter of rememberedScooters) {
      expect(await simulation.harness.selectScooter(scooter)).toEqual({ status: 'connected' });
    }
  }));

test('writes no code to AsyncStorage, SQLite, a log or the network', () => {
  const loggers = (['log', 'info', 'debug'] as const).map((method) => jest.spyOn(console, method));

  return assertForAllScenarios(async (simulation, runSteps) => {
    const writes = recordPlainWrites(simulation);

    await runSteps();

    const logs = loggers.map((logger) => logger.mock.calls);
    expect(JSON.stringify([writes, logs])).not.toMatch(CODE_PATTERN);
    expect(getNetworkTraffic(simulation)).not.toMatch(CODE_PATTERN);
  });
});

test('sends no scooter ID over the network', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    const traffic = getNetworkTraffic(simulation);
    for (const { id } of simulation.scooters) {
      expect(traffic).not.toContain(id);
      expect(traffic).not.toContain(encodeURIComponent(id));
    }
  }));
