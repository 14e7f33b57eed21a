import { assertForAllScenarios } from './scenario';

const SETTING_OPS = ['maxSpeed', 'tune', 'indicatorSound', 'zeroStart'];

const isLockCommand = ({ command }) => command.op === 'lock' && command.on;
const isSettingCommand = ({ command }) => SETTING_OPS.includes(command.op);

test.each([
  ['lock', 3, isLockCommand],
  ['setting', 0, isSettingCommand],
])('sends no %s above %d km/h', (_description, maxSpeedKmh, matchesCommand) =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    for (const { latestFrame } of simulation.sentCommands.filter(matchesCommand)) {
      expect(latestFrame?.speedKmh).toBeLessThanOrEqual(maxSpeedKmh);
    }
  }),
);

test('sends no lock or setting on telemetry older than 5 s', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    for (const sentCommand of simulation.sentCommands) {
      if (!isLockCommand(sentCommand) && !isSettingCommand(sentCommand)) continue;
      expect(sentCommand.latestFrame?.receivedAt).toBeGreaterThanOrEqual(sentCommand.sentAt - 5000);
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
