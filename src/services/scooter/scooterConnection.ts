import { decodeReply, encodeCommand, type Command, type Reply } from './commands';
import type { LinkConnection, NotifyCharacteristic, ScooterLink } from './scooterLink';
import type { Unsubscribe } from '../../types/subscription';
import { createTaskQueue } from '../../utils/taskQueue';

export const REPLY_TIMEOUT_MS = 3_000;

/** After one of these errors, it is unknown whether the scooter executed the command. */
export type TransportErrorCode = 'TIMEOUT' | 'INVALID_REPLY' | 'DISCONNECTED';

export type CommandResult<C extends Command> = Reply<C> | { ok: false; err: TransportErrorCode };

export type SendCommand = <C extends Command>(command: C) => Promise<CommandResult<C>>;

type BytesListener = (bytes: Uint8Array) => void;

/** One connection to one scooter. Its queue ends with it, so no command is ever replayed. */
export class ScooterConnection {
  private readonly runInSequence = createTaskQueue();
  private queuedTaskCount = 0;
  private replyListener: BytesListener | null = null;

  constructor(
    private readonly link: ScooterLink,
    private readonly linkConnection: LinkConnection,
    private readonly controller: AbortController,
  ) {
    this.subscribe('reply', (bytes) => {
      // A reply without a pending command means that replies and commands are out of sync.
      if (this.replyListener) this.replyListener(bytes);
      else this.close();
    });
  }

  get scooterId(): string {
    return this.linkConnection.scooterId;
  }

  get mtu(): number {
    return this.linkConnection.mtu;
  }

  /** Aborts when the connection closes, for any reason. */
  get signal(): AbortSignal {
    return this.controller.signal;
  }

  get hasPendingCommands(): boolean {
    return this.queuedTaskCount > 0;
  }

  /** Never rejects. A `TransportErrorCode` also closes the connection. */
  sendCommand<C extends Command>(command: C): Promise<CommandResult<C>> {
    return this.enqueueTask((sendCommand) => sendCommand(command));
  }

  /**
   * Replies carry no request ID, so tasks run one at a time. A task that checks a precondition
   * does so at the moment of sending, not at the moment of queueing.
   */
  enqueueTask<T>(task: (sendCommand: SendCommand) => Promise<T>): Promise<T> {
    this.queuedTaskCount += 1;
    return this.runInSequence(() =>
      task((command) => this.exchangeCommand(command)).finally(() => (this.queuedTaskCount -= 1)),
    );
  }

  subscribeToTelemetry(listener: BytesListener): Unsubscribe {
    return this.subscribe('telemetry', listener);
  }

  subscribeToFirmwareAcks(listener: BytesListener): Unsubscribe {
    return this.subscribe('firmwareAck', listener);
  }

  writeFirmwareData(bytes: Uint8Array): Promise<void> {
    return this.link.write(this.linkConnection, 'firmwareData', bytes);
  }

  setPriority(priority: 'balanced' | 'high'): Promise<void> {
    return this.link.setPriority(this.linkConnection, priority);
  }

  close(): void {
    this.controller.abort();
  }

  private subscribe(characteristic: NotifyCharacteristic, listener: BytesListener): Unsubscribe {
    return this.link.subscribe(this.linkConnection, characteristic, (bytes) => {
      if (!this.signal.aborted) listener(bytes);
    });
  }

  private exchangeCommand<C extends Command>(command: C): Promise<CommandResult<C>> {
    if (this.signal.aborted) return Promise.resolve({ ok: false, err: 'DISCONNECTED' });

    return new Promise((resolve) => {
      const finishExchange = (result: CommandResult<C>): void => {
        clearTimeout(replyTimer);
        this.signal.removeEventListener('abort', handleDisconnect);
        this.replyListener = null;
        resolve(result);
      };
      // Closing guarantees that a late reply is never matched to the next command.
      const failExchange = (err: TransportErrorCode): void => {
        finishExchange({ ok: false, err });
        this.close();
      };
      const handleDisconnect = (): void => failExchange('DISCONNECTED');

      const replyTimer = setTimeout(() => failExchange('TIMEOUT'), REPLY_TIMEOUT_MS);
      this.signal.addEventListener('abort', handleDisconnect);
      this.replyListener = (bytes) => {
        const reply = decodeReply(command, bytes);
        if (reply) finishExchange(reply);
        else failExchange('INVALID_REPLY');
      };
      this.link
        .write(this.linkConnection, 'command', encodeCommand(command))
        .catch(handleDisconnect);
    });
  }
}
