import { decodeAck, encodeDataPacket, getMaxPayloadBytes } from './packetCodec';
import type { ScooterConnection } from '../scooter/scooterConnection';

const RESEND_TIMEOUT_MS = 250;
const STALL_TIMEOUT_MS = 3000;

export type TransferConnection = Pick<
  ScooterConnection,
  'mtu' | 'signal' | 'writeFirmwareData' | 'subscribeToFirmwareAcks'
>;

export interface TransferOptions {
  /** The number of bytes that the scooter already holds. */
  offset: number;
  /** The maximum number of unacknowledged bytes. */
  windowBytes: number;
  onProgress?(acknowledgedBytes: number): void;
}

export type TransferResult = 'completed' | 'stalled' | 'disconnected';

/** Sends `image` from `options.offset` with a sliding window and go-back-N retransmission. */
export function transferImage(
  connection: TransferConnection,
  image: Uint8Array,
  { offset, windowBytes, onProgress }: TransferOptions,
): Promise<TransferResult> {
  if (connection.signal.aborted) return Promise.resolve('disconnected');
  if (offset >= image.length) return Promise.resolve('completed');

  return new Promise((resolve) => {
    const payloadBytes = Math.min(getMaxPayloadBytes(connection.mtu), windowBytes);
    let acknowledgedOffset = offset;
    let nextOffset = offset;
    let maxSentOffset = offset;
    let isWriting = false;
    let isFinished = false;

    function finishTransfer(result: TransferResult): void {
      isFinished = true;
      clearTimeout(resendTimer);
      clearTimeout(stallTimer);
      unsubscribeFromAcks();
      connection.signal.removeEventListener('abort', handleDisconnect);
      resolve(result);
    }

    async function fillWindow(): Promise<void> {
      // Awaiting each write is the link's flow control, so only one loop may run.
      if (isWriting) return;
      isWriting = true;
      while (!isFinished && nextOffset < image.length) {
        const endOffset = Math.min(nextOffset + payloadBytes, image.length);
        if (endOffset - acknowledgedOffset > windowBytes) break;
        const packet = encodeDataPacket(nextOffset, image.subarray(nextOffset, endOffset));
        // Advanced before the write, because an acknowledgement may rewind it during the write.
        nextOffset = endOffset;
        maxSentOffset = Math.max(maxSentOffset, endOffset);
        await connection.writeFirmwareData(packet).catch(handleDisconnect);
      }
      isWriting = false;
    }

    function continueFrom(resumeOffset: number): void {
      nextOffset = resumeOffset;
      clearTimeout(resendTimer);
      resendTimer = setTimeout(() => continueFrom(acknowledgedOffset), RESEND_TIMEOUT_MS);
      void fillWindow();
    }

    function handleAck(bytes: Uint8Array): void {
      const ack = decodeAck(bytes);
      if (!ack) return;
      const { expectedOffset, hasGap } = ack;
      if (expectedOffset < acknowledgedOffset || expectedOffset > maxSentOffset) return;

      if (expectedOffset > acknowledgedOffset) {
        acknowledgedOffset = expectedOffset;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
        onProgress?.(acknowledgedOffset);
      }
      if (acknowledgedOffset === image.length) finishTransfer('completed');
      else continueFrom(hasGap ? expectedOffset : Math.max(nextOffset, expectedOffset));
    }

    function handleStall(): void {
      finishTransfer('stalled');
    }

    function handleDisconnect(): void {
      finishTransfer('disconnected');
    }

    let resendTimer: ReturnType<typeof setTimeout> | undefined;
    let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
    const unsubscribeFromAcks = connection.subscribeToFirmwareAcks(handleAck);
    connection.signal.addEventListener('abort', handleDisconnect);
    continueFrom(offset);
  });
}
