import type { ScooterErrorCode } from './commands';

export type CommandFault =
  | { kind: 'errorReply'; err: ScooterErrorCode }
  | { kind: 'lostCommand' }
  | { kind: 'lostReply' }
  | { kind: 'malformedReply' }
  | { kind: 'delayedReply'; delayMs: number };

/** Returns the bytes to deliver, or `null` to drop the packet. */
export type PacketInterceptor = (bytes: Uint8Array) => Uint8Array | null;

/**
 * The fields stay in effect until they are changed. Each `…Next…` method queues one fault for the
 * next command, or for the next command with the given `op`.
 */
export class Faults {
  /** At 0, a reply arrives in a microtask. */
  replyDelayMs = 0;
  isTelemetryPaused = false;
  isRefusingConnections = false;
  pairingAnswer: 'accepted' | 'declined' | 'unanswered' = 'accepted';
  pairingDelayMs = 0;
  protocolVersion = 1;
  maxMtu = 247;
  /** The time from a connection event's first firmware packet to its acknowledgement. */
  connectionIntervalMs = 5;
  /** How long the scooter is unreachable after `commitUpdate`. */
  restartDurationMs = 1000;
  interceptFirmwarePacket: PacketInterceptor = (bytes) => bytes;
  interceptFirmwareAck: PacketInterceptor = (bytes) => bytes;

  private readonly commandFaults: { fault: CommandFault; op?: string }[] = [];

  /** The command is not executed. */
  failNextReply(err: ScooterErrorCode, op?: string): void {
    this.commandFaults.push({ fault: { kind: 'errorReply', err }, op });
  }

  /** The command is neither executed nor answered. */
  loseNextCommand(op?: string): void {
    this.commandFaults.push({ fault: { kind: 'lostCommand' }, op });
  }

  /** The command is executed. */
  loseNextReply(op?: string): void {
    this.commandFaults.push({ fault: { kind: 'lostReply' }, op });
  }

  /** The command is executed. */
  malformNextReply(op?: string): void {
    this.commandFaults.push({ fault: { kind: 'malformedReply' }, op });
  }

  /** The command is executed at once. */
  delayNextReply(delayMs: number, op?: string): void {
    this.commandFaults.push({ fault: { kind: 'delayedReply', delayMs }, op });
  }

  /** Removes and returns the oldest fault that applies to `op`. */
  takeCommandFault(op: string): CommandFault | undefined {
    const index = this.commandFaults.findIndex((entry) => (entry.op ?? op) === op);
    return index === -1 ? undefined : this.commandFaults.splice(index, 1)[0]?.fault;
  }
}
