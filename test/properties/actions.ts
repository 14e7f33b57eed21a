import fc from 'fast-check';

import type { Simulation } from './Simulation';

export interface Action {
  name: string;
  apply(simulation: Simulation): unknown;
}

function defineAction<T>(
  name: string,
  weight: number,
  argumentArbitrary: fc.Arbitrary<T>,
  apply: (simulation: Simulation, argument: T) => unknown,
): fc.WeightedArbitrary<Action> {
  const arbitrary = argumentArbitrary.map((argument) => ({
    name,
    apply: (simulation: Simulation) => apply(simulation, argument),
    [fc.toStringMethod]: () => `${name}(${JSON.stringify(argument)})`,
  }));
  return { weight, arbitrary };
}

const nullArbitrary = fc.constant(null);
const scooterIndexArbitrary = fc.constantFrom(0, 1);
const codeSuffixArbitrary = fc.integer({ min: 10, max: 98 });
// A lasting fault is more often ended than started, so that most runs also reach a connection.
const biasedBooleanArbitrary = fc.constantFrom(false, false, true);

function getTypedCode({ selectedScooter: { state } }: Simulation, isWrong: boolean) {
  return isWrong ? `${state.serial}99` : state.code;
}

function setSpeedLimit(simulation: Simulation, limitKmh: number) {
  const result = simulation.session?.controls.changeSetting('maxSpeedKmh', limitKmh);
  simulation.recordRequest('maxSpeed', limitKmh, result);
}

function acknowledgeSafetyNotes(simulation: Simulation) {
  simulation.session?.controls.acknowledgeSafetyNotes();
  simulation.recordRequest('acknowledge', null, undefined);
}

function setZeroStart(simulation: Simulation, isOn: boolean) {
  const result = simulation.session?.controls.changeSetting('zeroStart', isOn);
  simulation.recordRequest('zeroStart', isOn, result);
}

const RIDER_ACTIONS = [
  defineAction('lock', 5, fc.boolean(), (simulation, isConfirmed) =>
    simulation.recordRequest(
      'lock',
      true,
      simulation.session?.controls.lockScooter({ isConfirmed }),
    ),
  ),
  defineAction('unlock', 2, nullArbitrary, (simulation) =>
    simulation.recordRequest('lock', false, simulation.session?.controls.unlockScooter()),
  ),
  defineAction('setSpeedLimit', 5, fc.constantFrom(10, 15, 25, 30, 35), setSpeedLimit),
  defineAction(
    'tune',
    3,
    fc.tuple(fc.constantFrom('throttleLevel', 'brakeLevel'), fc.integer({ min: 1, max: 5 })),
    (simulation, [name, level]) =>
      simulation.recordRequest(
        'tune',
        level,
        simulation.session?.controls.changeSetting(name, level),
      ),
  ),
  defineAction('acknowledge', 3, nullArbitrary, acknowledgeSafetyNotes),
  defineAction('setZeroStart', 5, biasedBooleanArbitrary, (simulation, isOff) =>
    setZeroStart(simulation, !isOff),
  ),
  defineAction(
    'changeCode',
    5,
    fc.tuple(biasedBooleanArbitrary, codeSuffixArbitrary),
    (simulation, [isWrong, suffix]) => {
      const currentCode = getTypedCode(simulation, isWrong);
      const newCode = `${simulation.selectedScooter.state.serial}${suffix}`;
      const result = simulation.session?.changeCode({
        currentCode,
        newCode,
        repeatedCode: newCode,
      });
      simulation.recordRequest('setCode', newCode, result);
    },
  ),
  defineAction('submitCode', 4, biasedBooleanArbitrary, (simulation, isWrong) => {
    void simulation.session?.submitCode(getTypedCode(simulation, isWrong), true);
  }),
  defineAction('submitCodeWithoutRemember', 1, nullArbitrary, (simulation) => {
    void simulation.session?.submitCode(getTypedCode(simulation, false), false);
  }),
  defineAction('selectNearby', 2, scooterIndexArbitrary, ({ harness, scooters }, index) => {
    void harness.selectScooter(scooters[index]);
  }),
  defineAction('selectSaved', 3, scooterIndexArbitrary, ({ harness: { stores } }, index) => {
    const scooter = stores.savedScootersStore.getState().scooters[index];
    if (scooter) stores.sessionStore.getState().selectSavedScooter(scooter);
  }),
  defineAction('cancelLogin', 1, nullArbitrary, ({ harness }) =>
    harness.stores.sessionStore.getState().cancelLogin(),
  ),
  defineAction('disconnect', 1, nullArbitrary, ({ session }) => session?.disconnect()),
  defineAction('retry', 3, nullArbitrary, ({ session }) => session?.reconnect()),
  defineAction('forget', 1, nullArbitrary, ({ harness, selectedScooter }) => {
    void Promise.allSettled([harness.stores.forgetScooter(selectedScooter.id)]);
  }),
  defineAction('updateFirmware', 2, nullArbitrary, ({ harness }) => {
    void harness.stores.firmwareStore.getState().retryUpdate();
  }),
];

const ENVIRONMENT_ACTIONS = [
  defineAction(
    'setSpeed',
    6,
    fc.constantFrom(0, 0, 0.1, 3, 3.1, 20),
    ({ selectedScooter }, speedKmh) => {
      selectedScooter.update({ speedKmh });
      selectedScooter.sendFrame();
    },
  ),
  defineAction('drop', 2, nullArbitrary, ({ selectedScooter }) => selectedScooter.dropConnection()),
  defineAction(
    'delayReply',
    4,
    fc.constantFrom(400, 2999, 3001, 4500),
    ({ selectedScooter }, delayMs) => selectedScooter.faults.delayNextReply(delayMs),
  ),
  defineAction(
    'failExchange',
    4,
    fc.constantFrom('loseNextReply', 'loseNextCommand', 'malformNextReply'),
    ({ selectedScooter }, fault) => selectedScooter.faults[fault](),
  ),
  defineAction('pauseTelemetry', 3, fc.boolean(), ({ selectedScooter }, isPaused) => {
    selectedScooter.faults.isTelemetryPaused = isPaused;
  }),
  defineAction('setPoweredOff', 2, biasedBooleanArbitrary, ({ selectedScooter }, isOff) =>
    selectedScooter.update({ isPoweredOn: !isOff }),
  ),
  defineAction(
    'setBluetooth',
    3,
    fc.constantFrom('ready', 'ready', 'ready', 'ready', 'poweredOff', 'permissionBlocked'),
    ({ services }, status) => services.bluetoothAdapter.setStatus(status),
  ),
  defineAction('setBackground', 3, biasedBooleanArbitrary, ({ services }, isInBackground) =>
    services.appLifecycle.setForeground(!isInBackground),
  ),
  // Time passes while no timer runs, as in a suspended app.
  defineAction('suspendTimers', 1, nullArbitrary, () => jest.setSystemTime(Date.now() + 61_000)),
  defineAction(
    'setStorageFailure',
    4,
    fc.tuple(
      fc.constantFrom('secureStorage', 'keyValueStorage'),
      biasedBooleanArbitrary,
      biasedBooleanArbitrary,
    ),
    ({ services }, [name, failsReads, failsWrites]) => {
      services[name].setReadFailure(failsReads);
      services[name].setWriteFailure(failsWrites);
    },
  ),
  defineAction('setDiskFull', 1, biasedBooleanArbitrary, ({ services }, isDiskFull) =>
    services.rideDatabase.setFaults({ isDiskFull }),
  ),
  defineAction('throwError', 1, nullArbitrary, ({ services, selectedScooter: { id, state } }) => {
    void services.uncaughtErrors.emitError(
      new Error(`Device ${id} rejected {"code":"${state.code}"}`),
    );
  }),
  defineAction('restartApp', 3, nullArbitrary, ({ harness }) => harness.restartApp()),
];

/** Sequences that independent random actions would almost never form. */
const COMPOUND_ACTIONS = [
  defineAction('queueBehindDelayedReply', 2, fc.constantFrom(2999, 3001), (simulation, delayMs) => {
    for (const limitKmh of [15, 35]) {
      simulation.selectedScooter.faults.delayNextReply(delayMs, 'maxSpeed');
      setSpeedLimit(simulation, limitKmh);
    }
  }),
  defineAction(
    'setZeroStartAfterAcknowledgement',
    2,
    fc.constantFrom(0, 60_001),
    (simulation, ageMs) => {
      acknowledgeSafetyNotes(simulation);
      jest.setSystemTime(Date.now() + ageMs);
      simulation.selectedScooter.sendFrame();
      setZeroStart(simulation, true);
    },
  ),
];

export const actionArbitrary = fc.oneof(
  ...RIDER_ACTIONS,
  ...ENVIRONMENT_ACTIONS,
  ...COMPOUND_ACTIONS,
);
