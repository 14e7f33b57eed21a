import { assertForAllScenarios } from './scenario';

test('matches no reply to the wrong command', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    // The scooter accepts a limit up to 25 and answers RANGE above it, so a mismatch is visible.
    for (const { op, value, result } of simulation.requests) {
      const isOutOfRange = op === 'maxSpeed' && Number(value) > 25;
      if (isOutOfRange) expect(result?.ok).not.toBe(true);
      else if (op !== 'setCode') expect(result?.err).not.toBe('RANGE');
    }
  }));

test('sends no command on a connection with a pending reply', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    expect(simulation.sentCommands.filter(({ wasReplyPending }) => wasReplyPending)).toEqual([]);
  }));

test('sends no code to another scooter', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    const [firstScooter, secondScooter] = simulation.scooters;
    expect(JSON.stringify(firstScooter.receivedCommands)).not.toContain(secondScooter.state.serial);
    expect(JSON.stringify(secondScooter.receivedCommands)).not.toContain(firstScooter.state.serial);
  }));

test('sends a scooter no more commands than the rider requested for it', () =>
  assertForAllScenarios(async (simulation, runSteps) => {
    await runSteps();

    for (const { id, receivedCommands } of simulation.scooters) {
      for (const op of ['lock', 'maxSpeed', 'tune', 'zeroStart', 'setCode']) {
        const requests = simulation.requests.filter(
          (request) => request.scooterId === id && request.op === op,
        );
        const commands = receivedCommands.filter((command) => command.op === op);
        expect(commands.length).toBeLessThanOrEqual(requests.length);
      }
    }
  }));

test('holds no value of another scooter', () =>
  assertForAllScenarios((simulation, runSteps) =>
    runSteps(() => {
      const { telemetry, deviceInfo } = simulation.session?.store.getState() ?? {};
      const { boardTempC, modelCode } = simulation.selectedScooter.state;

      expect([undefined, boardTempC]).toContain(telemetry?.boardTempC);
      expect([undefined, modelCode]).toContain(deviceInfo?.modelCode);
    }),
  ));
