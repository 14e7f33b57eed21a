import { parseCommand, type ReceivedCommand, type Reply } from './commands';
import type { Faults } from './Faults';
import type { FirmwareReceiver } from './FirmwareReceiver';
import type {
  NotifyCharacteristic,
  WriteCharacteristic,
} from '../../src/services/scooter/scooterLink';

const FRAME_INTERVAL_MS = 500;
const ATT_HEADER_BYTES = 3;
const MAX_MESSAGE_BYTES = 182;

/** The phone's side of a connection. */
export interface Central {
  maxMtu: number;
  onNotification(characteristic: NotifyCharacteristic, bytes: Uint8Array): void;
  /** Called only when the scooter ends the connection. */
  onDisconnect(): void;
}

/** The parts of the scooter that outlive a connection. */
interface Peripheral {
  firmwareReceiver: FirmwareReceiver;
  getFaults(): Faults;
  createFrame(): Uint8Array;
  logCommand(command: ReceivedCommand): void;
  runCommand(command: ReceivedCommand): Reply;
  restart(): void;
  onClose(): void;
}

/** The scooter's side of one connection: MTU, authentication and timing. */
export class PeripheralConnection {
  readonly mtu: number;
  private isOpen = true;
  private isAuthenticated = false;
  private isAckScheduled = false;
  private frameTimer: ReturnType<typeof setInterval> | undefined;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    private readonly peripheral: Peripheral,
    private readonly central: Central,
  ) {
    this.mtu = Math.min(central.maxMtu, peripheral.getFaults().maxMtu);
  }

  /** `onResult` gets `null` if pairing is declined, and is not called while it is unanswered. */
  readProtocolVersion(onResult: (bytes: Uint8Array | null) => void): void {
    const { pairingAnswer, pairingDelayMs, protocolVersion } = this.peripheral.getFaults();
    if (pairingAnswer === 'unanswered') return;
    const bytes = pairingAnswer === 'accepted' ? Uint8Array.of(protocolVersion) : null;
    this.scheduleTask(pairingDelayMs, () => onResult(bytes));
  }

  receivePacket(characteristic: WriteCharacteristic, bytes: Uint8Array): void {
    if (!this.isOpen) return;
    const packet = this.truncateToMtu(bytes);
    if (characteristic === 'command') this.receiveCommand(packet.subarray(0, MAX_MESSAGE_BYTES));
    else this.receiveFirmwarePacket(packet);
  }

  sendFrame(): void {
    if (this.isAuthenticated) this.sendNotification('telemetry', this.peripheral.createFrame());
  }

  sendNotification(characteristic: NotifyCharacteristic, bytes: Uint8Array): void {
    if (this.isOpen) this.central.onNotification(characteristic, this.truncateToMtu(bytes));
  }

  /** Ends the connection from the phone's side. */
  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    clearInterval(this.frameTimer);
    this.timers.forEach((timer) => clearTimeout(timer));
    this.peripheral.firmwareReceiver.suspendTransfer();
    this.peripheral.onClose();
  }

  /** Ends the connection from the scooter's side. */
  drop(): void {
    this.close();
    this.central.onDisconnect();
  }

  private receiveCommand(packet: Uint8Array): void {
    const command = parseCommand(packet);
    this.peripheral.logCommand(command);
    const faults = this.peripheral.getFaults();
    const fault = faults.takeCommandFault(command.op);
    if (!this.isOpen || fault?.kind === 'lostCommand') return;

    const reply: Reply =
      fault?.kind === 'errorReply' ? { ok: false, err: fault.err } : this.runCommand(command);
    const delayMs = fault?.kind === 'delayedReply' ? fault.delayMs : faults.replyDelayMs;
    this.scheduleTask(delayMs, () => {
      const bytes = new TextEncoder().encode(JSON.stringify(reply));
      if (fault?.kind === 'malformedReply') this.sendNotification('reply', bytes.subarray(0, -1));
      else if (fault?.kind !== 'lostReply') this.sendNotification('reply', bytes);

      if (reply.ok && command.op === 'auth') this.startTelemetry();
      if (reply.ok && command.op === 'commitUpdate') this.peripheral.restart();
    });
  }

  private runCommand(command: ReceivedCommand): Reply {
    if (!this.isAuthenticated && command.op !== 'auth') return { ok: false, err: 'BAD_CODE' };
    const reply = this.peripheral.runCommand(command);
    this.isAuthenticated ||= reply.ok;
    return reply;
  }

  private startTelemetry(): void {
    if (!this.isOpen) return;
    const sendUnlessPaused = (): void => {
      if (!this.peripheral.getFaults().isTelemetryPaused) this.sendFrame();
    };
    this.frameTimer ??= setInterval(sendUnlessPaused, FRAME_INTERVAL_MS);
    sendUnlessPaused();
  }

  private receiveFirmwarePacket(sentPacket: Uint8Array): void {
    const faults = this.peripheral.getFaults();
    const packet = faults.interceptFirmwarePacket(sentPacket);
    if (!packet) return;
    this.peripheral.firmwareReceiver.receivePacket(packet);
    if (this.isAckScheduled) return;
    this.isAckScheduled = true;
    this.scheduleTask(faults.connectionIntervalMs, () => this.sendFirmwareAck());
  }

  private sendFirmwareAck(): void {
    this.isAckScheduled = false;
    const sentAck = this.peripheral.firmwareReceiver.endConnectionEvent();
    const ack = sentAck && this.peripheral.getFaults().interceptFirmwareAck(sentAck);
    if (ack) this.sendNotification('firmwareAck', ack);
  }

  private truncateToMtu(bytes: Uint8Array): Uint8Array {
    return new Uint8Array(bytes.subarray(0, this.mtu - ATT_HEADER_BYTES));
  }

  /** Runs `task` unless the connection closes first; in a microtask if `delayMs` is 0. */
  private scheduleTask(delayMs: number, task: () => void): void {
    if (!this.isOpen) return;
    if (delayMs === 0) {
      void Promise.resolve().then(() => this.isOpen && task());
      return;
    }
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      task();
    }, delayMs);
    this.timers.add(timer);
  }
}
