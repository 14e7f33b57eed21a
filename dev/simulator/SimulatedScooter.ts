import { getRideStep, getRouteSpeedKmh } from './ridePhysics';
import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import type { Faults } from '../../test/fakeScooter/Faults';
import type { StateChanges } from '../../test/fakeScooter/scooterState';

const STEP_DURATION_S = 0.25;

/** A `FakeScooter` with a rider. `onChange` also reports changes of `isRiding` and `faults`. */
export class SimulatedScooter extends FakeScooter {
  private stepTimer: ReturnType<typeof setInterval> | undefined;
  /** `null` unless the rider follows the route. */
  private rideElapsedS: number | null = null;

  get isRiding(): boolean {
    return this.rideElapsedS !== null;
  }

  get canRide(): boolean {
    const { isPoweredOn, locked, batteryPct } = this.state;
    return isPoweredOn && !locked && batteryPct > 0;
  }

  startRide(): void {
    this.rideElapsedS = 0;
    this.stepTimer ??= setInterval(() => this.advanceRide(), STEP_DURATION_S * 1000);
    this.advanceRide();
  }

  /** Brakes to a standstill. */
  stopRide(): void {
    this.rideElapsedS = null;
    this.update({});
  }

  /** Ends the ride without braking, so that it does not overwrite `changes`. */
  holdValues(changes: StateChanges): void {
    clearInterval(this.stepTimer);
    this.stepTimer = undefined;
    this.rideElapsedS = null;
    this.update(changes);
  }

  setFaults(changes: Partial<Faults>): void {
    Object.assign(this.faults, changes);
    this.update({});
  }

  private advanceRide(): void {
    if (!this.canRide || (!this.isRiding && this.state.speedKmh === 0)) {
      this.holdValues({ speedKmh: 0 });
    } else if (this.rideElapsedS === null) {
      this.update(getRideStep(this.state, 0, STEP_DURATION_S));
    } else {
      this.rideElapsedS += STEP_DURATION_S;
      const targetSpeedKmh = getRouteSpeedKmh(this.rideElapsedS, this.state.maxSpeedKmh);
      this.update(getRideStep(this.state, targetSpeedKmh, STEP_DURATION_S));
    }
  }
}
