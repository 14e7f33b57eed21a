import { executeCommand, type ReceivedCommand, type Reply } from './commands';
import { Faults } from './Faults';
import { FirmwareReceiver } from './FirmwareReceiver';
import { encodeFrame } from './frameEncoder';
import { type Central, PeripheralConnection } from './PeripheralConnection';
import {
  advanceState,
  applyChanges,
  createState,
  type FakeScooterState,
  type StateChanges,
} from './scooterState';
import type { NotifyCharacteristic } from '../../src/services/scooter/scooterLink';
import type { Unsubscribe } from '../../src/types/subscription';
import { Emitter } from '../emitter';

const MAX_LOGGED_COMMANDS = 1000;

export type FakeScooterOptions = StateChanges;

/** A scooter that implements the protocol in bytes and shares no codec with the app. */
export class FakeScooter {
  faults = new Faults();
  readonly firmwareReceiver = new FirmwareReceiver();
  /** The most recent commands, oldest first, including rejected ones. */
  readonly receivedCommands: ReceivedCommand[] = [];
  /** The image of the last successful `commitUpdate`. */
  installedImage: Uint8Array | null = null;

  private currentState: FakeScooterState;
  // Monotonic, so that a change of the system time adds no distance.
  private advancedAtMs = performance.now();
  private connection: PeripheralConnection | null = null;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly commandEmitter = new Emitter<ReceivedCommand>();
  private readonly changeEmitter = new Emitter();

  constructor(options: FakeScooterOptions = {}) {
    this.currentState = createState(options);
  }

  /** An immutable snapshot as of the last frame, command or update. */
  get state(): Readonly<FakeScooterState> {
    return this.currentState;
  }

  get id(): string {
    return this.state.id;
  }

  get localName(): string {
    return `VD-${this.state.modelCode}-${this.state.serial}`;
  }

  get isConnected(): boolean {
    return this.connection !== null;
  }

  get isAdvertising(): boolean {
    return this.state.isPoweredOn && !this.isConnected && this.restartTimer === undefined;
  }

  /** The next frame carries the new values; `sendFrame` sends one at once. */
  update(changes: StateChanges): void {
    const nowMs = performance.now();
    const elapsedMs = Math.max(0, nowMs - this.advancedAtMs);
    this.advancedAtMs = nowMs;
    this.currentState = applyChanges(advanceState(this.state, elapsedMs), changes);
    if (!this.state.isPoweredOn) this.dropConnection();
    this.changeEmitter.emit();
  }

  powerOff(): void {
    this.update({ isPoweredOn: false, speedKmh: 0 });
  }

  powerOn(): void {
    this.update({ isPoweredOn: true });
  }

  dropConnection(): void {
    this.connection?.drop();
  }

  /** Sends a frame to an authenticated phone, even while `faults.isTelemetryPaused` is set. */
  sendFrame(): void {
    this.connection?.sendFrame();
  }

  /** Sends arbitrary bytes to the connected phone. */
  sendNotification(characteristic: NotifyCharacteristic, bytes: Uint8Array): void {
    this.connection?.sendNotification(characteristic, bytes);
  }

  clearFaults(): void {
    this.faults = new Faults();
  }

  /** Calls `listener` when a command arrives, before it is executed. */
  onCommand(listener: (command: ReceivedCommand) => void): Unsubscribe {
    return this.commandEmitter.subscribe(listener);
  }

  /** Calls `listener` after `state`, `isConnected` or `isAdvertising` has changed. */
  onChange(listener: () => void): Unsubscribe {
    return this.changeEmitter.subscribe(listener);
  }

  /** Returns `null` if the scooter is not advertising or refuses the connection. */
  acceptConnection(central: Central): PeripheralConnection | null {
    if (!this.isAdvertising || this.faults.isRefusingConnections) return null;
    const connection = new PeripheralConnection(
      {
        firmwareReceiver: this.firmwareReceiver,
        getFaults: () => this.faults,
        createFrame: () => this.createFrame(),
        logCommand: (command) => this.logCommand(command),
        runCommand: (command) => this.runCommand(command),
        restart: () => this.restart(),
        onClose: () => this.setConnection(null),
      },
      central,
    );
    this.setConnection(connection);
    return connection;
  }

  private setConnection(connection: PeripheralConnection | null): void {
    this.connection = connection;
    this.changeEmitter.emit();
  }

  private createFrame(): Uint8Array {
    this.update({});
    return encodeFrame(this.state);
  }

  private logCommand(command: ReceivedCommand): void {
    this.receivedCommands.push(command);
    if (this.receivedCommands.length > MAX_LOGGED_COMMANDS) this.receivedCommands.shift();
    this.commandEmitter.emit(command);
  }

  private runCommand(command: ReceivedCommand): Reply {
    const result = executeCommand(command, this.state, this.firmwareReceiver);
    if (result.changes) this.update(result.changes);
    if (result.imageToInstall) {
      this.installedImage = result.imageToInstall.bytes;
      this.update({ firmwareVersion: result.imageToInstall.version });
    }
    return result.reply;
  }

  private restart(): void {
    this.restartTimer = setTimeout(() => {
      this.restartTimer = undefined;
      this.changeEmitter.emit();
    }, this.faults.restartDurationMs);
    this.dropConnection();
  }
}
