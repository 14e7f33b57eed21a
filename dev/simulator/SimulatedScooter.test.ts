import { SimulatedScooter } from './SimulatedScooter';
import type { FakeScooterState } from '../../test/fakeScooter/scooterState';

function simulateRide(durationMs: number) {
  const scooter = new SimulatedScooter({ maxSpeedKmh: 20 });
  const states: FakeScooterState[] = [];
  scooter.onChange(() => states.push(scooter.state));
  scooter.startRide();
  jest.advanceTimersByTime(durationMs);
  return { scooter, states };
}

describe('SimulatedScooter', () => {
  it('reaches maxSpeedKmh without exceeding it', () => {
    const { states } = simulateRide(60_000);

    expect(Math.max(...states.map((state) => state.speedKmh))).toBeCloseTo(20, 1);
  });

  it('reports a negative current while it brakes', () => {
    const { scooter } = simulateRide(10_000);

    scooter.stopRide();
    jest.advanceTimersByTime(1000);

    expect(scooter.state.currentA).toBeLessThan(0);
  });

  it('comes to a standstill after stopRide', () => {
    const { scooter } = simulateRide(10_000);

    scooter.stopRide();
    jest.advanceTimersByTime(4000);

    expect(scooter.state).toMatchObject({ speedKmh: 0, powerW: 0 });
  });

  it('ends the ride when the scooter is locked', () => {
    const { scooter } = simulateRide(500);

    scooter.update({ locked: true });
    jest.advanceTimersByTime(500);

    expect(scooter.isRiding).toBe(false);
  });

  it('keeps a speed that holdValues sets during a ride', () => {
    const { scooter } = simulateRide(10_000);

    scooter.holdValues({ speedKmh: 2 });
    jest.advanceTimersByTime(5000);

    expect(scooter.state.speedKmh).toBe(2);
  });
});
