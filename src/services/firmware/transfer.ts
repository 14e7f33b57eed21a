import { decodeAck, encodeDataPacket, getMaxPayloadBytes } from './packetCodec';
import { SendWindow } from './sendWindow';
import type { ScooterConnection } from '../scooter/scooterConnection';

const RESEND_TIMEOUT_MS = 250;
const STALL_TIMEOUT_MS = 3000;

export type TransferConnection = Pick<
  ScooterConnection,
  'mtu' | 'signal' | 'writeFirmwareData' | 'subscribeToFirmwareAcks'
>;

interface TransferOptions {
  /** The number of bytes that the scooter already holds. */
  offset: number;
  /** The maximum number of unacknowledged bytes. */
  windowBytes: number;
  onProgress?(acknowledgedBytes: number): void;
}

type TransferResult = 'completed' | 'stalled' | 'disconnected';

/** Sends `image` from `options.offset` until the scooter has acknowledged its last byte. */
export function transferImage(
  connection: TransferConnection,
  image: Uint8Array,
  { offset, windowBytes, onProgress }: TransferOptions,
): Promise<TransferResult> {
  if (connection.signal.aborted) return Promise.resolve('disconnected');
  if (offset >= image.length) return Promise.resolve('completed');

  const payloadBytes = getMaxPayloadBytes(connection.mtu);
  const sendWindow = new SendWindow(offset, {
    imageBytes: image.length,
    payloadBytes,
    windowBytes,
  });

  return new Promise((resolve) => {
    let isWriting = false;
    let isFinished = false;
    let resendTimer: ReturnType<typeof setTimeout> | undefined;
    let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
    const unsubscribeFromAcks = connection.subscribeToFirmwareAcks(handleAck);
    connection.signal.addEventListener('abort', handleDisconnect);
    continueSending();

    function continueSending(): void {
      clearTimeout(resendTimer);
      resendTimer = setTimeout(handleResendTimeout, RESEND_TIMEOUT_MS);
      // Awaiting each write is the link's flow control, so only one loop may run.
      if (!isWriting) void writePackets();
    }

    async function writePackets(): Promise<void> {
      isWriting = true;
      while (!isFinished) {
        const range = sendWindow.takeNextRange();
        if (!range) break;
        const packet = encodeDataPacket(range.start, image.subarray(range.start, range.end));
        await connection.writeFirmwareData(packet).catch(handleDisconnect);
      }
      isWriting = false;
    }

    function handleAck(bytes: Uint8Array): void {
      const ack = decodeAck(bytes);
      if (!ack) return;
      const previousOffset = sendWindow.acknowledgedOffset;
      sendWindow.applyAck(ack);
      continueSending();

      const { acknowledgedOffset } = sendWindow;
      if (isFinished || acknowledgedOffset === previousOffset) return;
      clearTimeout(stallTimer);
      stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
      onProgress?.(acknowledgedOffset);
      if (acknowledgedOffset === image.length) finishTransfer('completed');
    }

    function handleResendTimeout(): void {
      sendWindow.rewindToAcknowledged();
      continueSending();
    }

    function handleStall(): void {
      finishTransfer('stalled');
    }

    function handleDisconnect(): void {
      finishTransfer('disconnected');
    }

    function finishTransfer(result: TransferResult): void {
      isFinished = true;
      clearTimeout(resendTimer);
      clearTimeout(stallTimer);
      unsubscribeFromAcks();
      connection.signal.removeEventListener('abort', handleDisconnect);
      resolve(result);
    }
  });
}
