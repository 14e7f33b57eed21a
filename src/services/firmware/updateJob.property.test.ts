import fc from 'fast-check';

import type { FakeScooter } from '../../../test/fakeScooter/FakeScooter';
import { computeSha256 } from '../../../test/firmware/FakeServer';
import { createRandomBytes, createRandomGenerator } from '../../../test/firmware/random';
import { createUpdateHarness } from '../../../test/firmware/updateHarness';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { advanceTime } from '../../../test/sessionHarness';

// Longer than the job waits for the scooter.
const LONG_POWER_CYCLE_MS = 130_000;

function cyclePower(scooter: FakeScooter, durationMs: number) {
  scooter.powerOff();
  setTimeout(() => scooter.powerOn(), durationMs);
}

const INTERRUPTIONS = {
  disconnect: (scooter: FakeScooter) => scooter.dropConnection(),
  shortPowerCycle: (scooter: FakeScooter) => cyclePower(scooter, 5000),
  longPowerCycle: (scooter: FakeScooter) => cyclePower(scooter, LONG_POWER_CYCLE_MS),
};

const interruptionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom('disconnect', 'shortPowerCycle') },
  { weight: 1, arbitrary: fc.constant('longPowerCycle' as const) },
);
const packetIndexArbitrary = fc.nat(120);

const scenarioArbitrary = fc.record({
  sizeBytes: fc.integer({ min: 1, max: 30_000 }),
  seed: fc.nat(),
  lossRate: fc.constantFrom(0, 0.01, 0.05, 0.3),
  corruptions: fc.array(fc.record({ packetIndex: packetIndexArbitrary, byteIndex: fc.nat(243) }), {
    maxLength: 3,
  }),
  packetInterruptions: fc.array(
    fc.record({ packetIndex: packetIndexArbitrary, kind: interruptionArbitrary }),
    { maxLength: 4 },
  ),
  // Each entry applies to one `commitUpdate`, in order.
  commitInterruptions: fc.array(
    fc.record({ kind: interruptionArbitrary, isAfterExecution: fc.boolean() }),
    { maxLength: 2 },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function injectFaults(scooter: FakeScooter, scenario: Scenario) {
  const getRandom = createRandomGenerator(scenario.seed);
  const applyLoss = (bytes: Uint8Array) => (getRandom() < scenario.lossRate ? null : bytes);
  let packetCount = 0;

  scooter.faults.interceptFirmwareAck = applyLoss;
  scooter.faults.interceptFirmwarePacket = (packet) => {
    const isDue = ({ packetIndex }: { packetIndex: number }) => packetIndex === packetCount;
    const corruption = scenario.corruptions.find(isDue);
    const interruption = scenario.packetInterruptions.find(isDue);
    packetCount += 1;
    if (corruption) packet[corruption.byteIndex % packet.length]! ^= 0xff;
    if (!interruption) return applyLoss(packet);
    INTERRUPTIONS[interruption.kind](scooter);
    return null;
  };

  const commitInterruptions = [...scenario.commitInterruptions];
  scooter.onCommand(async ({ op }) => {
    const interruption = op === 'commitUpdate' && commitInterruptions.shift();
    if (!interruption) return;
    // One microtask later, the command is executed and its reply is not yet sent.
    if (interruption.isAfterExecution) await Promise.resolve();
    INTERRUPTIONS[interruption.kind](scooter);
  });
}

test('the scooter ends with the old or the byte-exact new firmware, as the job reports', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    jest.clearAllTimers();
    const image = createRandomBytes(scenario.sizeBytes, scenario.seed);
    const { scooter, session, release, getState, runUpdate } = await createUpdateHarness({}, image);
    injectFaults(scooter, scenario);

    // `unconfirmed` claims neither outcome, and is resolved by the next connection.
    if ((await runUpdate())?.error === 'unconfirmed') {
      scooter.powerOn();
      session.reconnect();
      await advanceTime(5000);
    }

    const { installedImage, state } = scooter;
    const outcome = {
      jobState: getState().job?.state,
      version: state.firmwareVersion,
      sha256: installedImage && computeSha256(installedImage),
    };
    expect([
      { jobState: 'failed', version: '2.3.0', sha256: null },
      { jobState: 'done', version: '2.4.1', sha256: release.sha256 },
    ]).toContainEqual(outcome);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
