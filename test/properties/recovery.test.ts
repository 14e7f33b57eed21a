import { assertForAllScenarios } from './scenario';
import type { Simulation } from './Simulation';
import { advanceTime } from '../sessionHarness';

/** Does what the screen offers: a tap on a scan result, Retry, or entering the code. */
async function followOfferedSteps(simulation: Simulation) {
  const { harness, selectedScooter } = simulation;
  const { session, isProvisional } = harness.stores.sessionStore.getState();
  const isDisconnected = !session || harness.state.connection.status === 'disconnected';
  if (isDisconnected && session && !isProvisional) session.reconnect();
  else if (isDisconnected) await harness.selectScooter(selectedScooter);
  await advanceTime();

  if (harness.state.connection.status === 'codeRequired') {
    await advanceTime(harness.session.getLockoutRemainingMs());
    await harness.session.submitCode(selectedScooter.state.code, true);
  }
}

test('is connected, or offers a step that connects, when the faults stop', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    await simulation.stopFaults();
    await followOfferedSteps(simulation);

    expect(simulation.harness.state).toMatchObject({
      connection: { status: 'connected' },
      isTelemetryLive: true,
      isLockPending: false,
      isUpdatingFirmware: false,
      settings: { maxSpeedKmh: simulation.selectedScooter.state.maxSpeedKmh },
    });
  }));

test('leaves no timer, connection or subscription after disposal', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    simulation.harness.stores.dispose();
    await advanceTime(1);

    expect(jest.getTimerCount()).toBe(0);
    expect(simulation.services.scooterLink).toMatchObject({
      openConnectionCount: 0,
      openSubscriptionCount: 0,
      pendingConnectCount: 0,
    });
    expect(simulation.services.appLifecycle.listenerCount).toBe(0);
  }));
