import { toStoredRide } from './activeRide';
import { advanceCheckpoint, type Checkpoint, INITIAL_CHECKPOINT } from './checkpoint';
import { getRangeKm } from './rangeEstimator';
import type { Ride } from './ride';
import type { RideRepository } from './rideRepository';
import type { Telemetry, Timestamp } from '../../types/scooter';

const CHECKPOINT_INTERVAL_MS = 20_000;

interface RideTrackerOptions {
  repository: RideRepository;
  isRecordingEnabled(): boolean;
  /** `rangeKm` is `null` while the estimator is still learning. */
  onRangeChange(rangeKm: number | null): void;
  onSave(savedRideCount: number): void;
  onStorageFailure(): void;
}

/** Runs one scooter's frames through the recorder and the range estimator, and stores the result. */
export class RideTracker {
  private state = INITIAL_CHECKPOINT;
  /** Finished rides stay here until a write succeeds. */
  private unsavedRides: Ride[] = [];
  /** Calls that wait for the first attempt to read the checkpoint; `null` afterwards. */
  private deferredCalls: (() => void)[] | null = [];
  private lastFrame: Telemetry | null = null;
  private lastSaveAt: Timestamp = 0;
  private hasReadCheckpoint = false;
  private isStopped = false;

  constructor(
    readonly scooterId: string,
    private readonly options: RideTrackerOptions,
  ) {
    void this.restoreState();
  }

  handleFrame(frame: Telemetry): void {
    this.runWhenRestored(() => this.processFrame(frame));
  }

  /** Queues its write synchronously, so a deletion that is requested later also runs later. */
  saveCheckpoint(): void {
    if (this.isStopped || this.lastFrame === null) return;
    this.lastSaveAt = this.lastFrame.ts;
    if (!this.hasReadCheckpoint) {
      void this.retryRestore();
      return;
    }

    const { repository, onSave, onStorageFailure } = this.options;
    const rides = this.getRidesToSave();
    repository.saveCheckpoint(this.scooterId, this.state, rides).then(() => {
      this.unsavedRides = this.unsavedRides.filter((ride) => !rides.includes(ride));
      onSave(rides.length);
    }, onStorageFailure);
  }

  /** Ends the active ride. Distance between now and the next frame is not recorded. */
  resetRecorder(): void {
    this.runWhenRestored(() => {
      this.unsavedRides = this.getRidesToSave();
      this.state = { ...this.state, counters: null, recorder: null };
      this.saveCheckpoint();
    });
  }

  /** Drops the matching rides from memory, so that no later checkpoint writes them again. */
  discardRides(isDiscarded: (startedAt: Timestamp) => boolean): void {
    this.runWhenRestored(() => {
      this.unsavedRides = this.unsavedRides.filter((ride) => !isDiscarded(ride.startedAt));
      const { recorder } = this.state;
      if (recorder?.activeRide && isDiscarded(recorder.activeRide.startedAt)) {
        this.state = { ...this.state, recorder: { ...recorder, activeRide: null } };
      }
    });
  }

  /** Queues a last checkpoint. The tracker queues no write after this returns. */
  stop(): void {
    this.saveCheckpoint();
    this.isStopped = true;
  }

  private processFrame(frame: Telemetry): void {
    const { checkpoint, finishedRides } = advanceCheckpoint(this.state, frame, {
      isRecordingEnabled: this.options.isRecordingEnabled(),
    });
    const hasStoppedMoving = frame.speedKmh === 0 && (this.lastFrame?.speedKmh ?? 0) > 0;

    this.state = checkpoint;
    this.lastFrame = frame;
    this.unsavedRides.push(...finishedRides);
    this.options.onRangeChange(getRangeKm(checkpoint.range));

    const isCheckpointDue = Math.abs(frame.ts - this.lastSaveAt) >= CHECKPOINT_INTERVAL_MS;
    if (isCheckpointDue || hasStoppedMoving || finishedRides.length > 0) this.saveCheckpoint();
  }

  private getRidesToSave(): Ride[] {
    return this.unsavedRides.concat(toStoredRide(this.state.recorder?.activeRide ?? null) ?? []);
  }

  private runWhenRestored(call: () => void): void {
    if (this.deferredCalls) this.deferredCalls.push(call);
    else if (!this.isStopped) call();
  }

  private async restoreState(): Promise<void> {
    this.state = (await this.readCheckpoint()) ?? this.state;
    const calls = this.deferredCalls ?? [];
    this.deferredCalls = null;
    for (const call of calls) this.runWhenRestored(call);
  }

  /** Writing before a successful read would overwrite the learned range. */
  private async retryRestore(): Promise<void> {
    const checkpoint = await this.readCheckpoint();
    if (checkpoint) this.state = { ...this.state, range: checkpoint.range };
    if (this.hasReadCheckpoint) this.saveCheckpoint();
  }

  private async readCheckpoint(): Promise<Checkpoint | null> {
    try {
      const checkpoint = await this.options.repository.getCheckpoint(this.scooterId);
      this.hasReadCheckpoint = true;
      return checkpoint;
    } catch {
      this.options.onStorageFailure();
      return null;
    }
  }
}
