import fc from 'fast-check';

import { actionArbitrary, type Action } from './actions';
import { Simulation } from './Simulation';
import { PROPERTY_OPTIONS } from '../propertyOptions';
import { advanceTime } from '../sessionHarness';

/** A pause of a few microtasks lets the next action interrupt an operation between two awaits. */
const pauseArbitrary = fc.oneof(
  fc.record({ microtaskCount: fc.nat(30) }),
  fc.record({ durationMs: fc.constantFrom(0, 100, 600, 3100, 5600) }),
);

const scenarioArbitrary = fc.array(fc.tuple(actionArbitrary, pauseArbitrary), {
  maxLength: 50,
  size: 'max',
});

/** Runs the steps. `afterStep` sees the state after each action and its pause. */
type RunSteps = (afterStep?: (action: Action) => void) => Promise<void>;

/** Checks `property` against random interleavings of rider actions and faults. */
export function assertForAllScenarios(
  property: (simulation: Simulation, runSteps: RunSteps) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(new Date(2027, 0, 9, 12));
      const simulation = new Simulation();

      await property(simulation, async (afterStep) => {
        await simulation.logInToScooters();
        for (const [action, pause] of steps) {
          await action.apply(simulation);
          if ('durationMs' in pause) await advanceTime(pause.durationMs);
          else for (let index = 0; index < pause.microtaskCount; index += 1) await null;
          afterStep?.(action);
        }
      });
      simulation.harness.stores.dispose();
      await advanceTime();
    }),
    PROPERTY_OPTIONS,
  );
}
