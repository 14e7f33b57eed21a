import { assertForAllScenarios } from './scenario';

const SETTING_OPS = ['maxSpeed', 'tune', 'indicatorSound', 'zeroStart'];

test('sends no lock above 3 km/h, no setting above 0 km/h, and neither on stale telemetry', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    for (const { command, sentAt, latestFrame } of simulation.sentCommands) {
      const isSetting = SETTING_OPS.includes(String(command.op));
      if (!isSetting && !(command.op === 'lock' && command.on)) continue;
      expect(latestFrame?.speedKmh).toBeLessThanOrEqual(isSetting ? 0 : 3);
      expect(latestFrame?.receivedAt).toBeGreaterThanOrEqual(sentAt - 5000);
    }
  }));

test('switches zero-start on only with a fresh acknowledgement of its own', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    const maxAgeMs = 60_000;
    const unusedAcknowledgements = simulation.requests.filter(({ op }) => op === 'acknowledge');
    for (const { command, scooterId, sentAt } of simulation.sentCommands) {
      if (command.op !== 'zeroStart' || !command.on) continue;
      const index = unusedAcknowledgements.findIndex(
        (request) =>
          request.scooterId === scooterId &&
          request.requestedAt <= sentAt &&
          request.requestedAt >= sentAt - maxAgeMs,
      );
      expect(index).not.toBe(-1);
      unusedAcknowledgements.splice(index, 1);
    }
  }));
