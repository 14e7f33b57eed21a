import { selectVisibleWarning } from './warningStore';
import { advanceTime, createConnectedHarness } from '../../test/sessionHarness';

let scooter;
let services;
let harness;

beforeEach(async () => {
  ({ scooter, services, harness } = await createConnectedHarness());
});

const getVisibleWarning = () => selectVisibleWarning(harness.stores.warningStore.getState());

async function streamTelemetry(values, durationMs = 31_000) {
  scooter.update(values);
  await advanceTime(durationMs);
}

function dismissVisibleWarning() {
  harness.stores.warningStore.getState().dismissWarning(getVisibleWarning());
}

test('plays haptic feedback once while batteryPct oscillates around 20', async () => {
  for (const batteryPct of [20, 22, 19, 21, 20]) await streamTelemetry({ batteryPct });

  expect(services.haptics.playedFeedback).toEqual(['warning']);
});

test('plays haptic feedback once while boardTempC oscillates around 70', async () => {
  for (const boardTempC of [70.5, 68, 71, 69.5, 72]) await streamTelemetry({ boardTempC });

  expect(services.haptics.playedFeedback).toEqual(['warning']);
});

test('warns again at 10 % after the 20 % warning was dismissed', async () => {
  await streamTelemetry({ batteryPct: 20 });
  dismissVisibleWarning();

  await streamTelemetry({ batteryPct: 10 });

  expect(getVisibleWarning()).toBe('batteryCritical');
  expect(services.haptics.playedFeedback).toHaveLength(2);
});

test('gives one warning for a battery that is already below 10 %', async () => {
  await streamTelemetry({ batteryPct: 8 });

  dismissVisibleWarning();

  expect(getVisibleWarning()).toBeNull();
  expect(services.haptics.playedFeedback).toHaveLength(1);
});

test('prioritises controllerHot over batteryCritical', async () => {
  await streamTelemetry({ batteryPct: 8, boardTempC: 75 });

  expect(getVisibleWarning()).toBe('controllerHot');
});

test('does not repeat a warning after a reconnect', async () => {
  await streamTelemetry({ batteryPct: 20 });

  scooter.dropConnection();
  await advanceTime(60_000);

  expect(services.haptics.playedFeedback).toHaveLength(1);
});

test('repeats a dismissed warning after a charge', async () => {
  await streamTelemetry({ batteryPct: 20 });
  dismissVisibleWarning();

  await streamTelemetry({ batteryPct: 80 });
  await streamTelemetry({ batteryPct: 20 });

  expect(getVisibleWarning()).toBe('batteryLow');
});

test('does not warn in the background', async () => {
  services.appLifecycle.setForeground(false);

  await streamTelemetry({ batteryPct: 20 });

  expect(services.haptics.playedFeedback).toEqual([]);
});

test('warns in the foreground about a battery that fell in the background', async () => {
  services.appLifecycle.setForeground(false);
  await streamTelemetry({ batteryPct: 20 });

  services.appLifecycle.setForeground(true);
  await advanceTime(16_000);

  expect(services.haptics.playedFeedback).toEqual(['warning']);
});

test('clears the warnings when the session closes', async () => {
  await streamTelemetry({ batteryPct: 20 });

  harness.stores.sessionStore.getState().closeSession();

  expect(getVisibleWarning()).toBeNull();
});
