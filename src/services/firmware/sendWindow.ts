import type { FirmwareAck } from './packetCodec';

interface SendWindowOptions {
  imageBytes: number;
  payloadBytes: number;
  windowBytes: number;
}

/** Decides which bytes to send next: a sliding window with go-back-N retransmission. */
export class SendWindow {
  acknowledgedOffset: number;
  private nextOffset: number;
  private maxSentOffset: number;
  /** `maxSentOffset` at the last rewind. Duplicates may be in flight until it is exceeded. */
  private recoveryOffset = -1;
  private isNextPacketRepeated = false;

  constructor(
    initialOffset: number,
    private readonly options: SendWindowOptions,
  ) {
    this.acknowledgedOffset = initialOffset;
    this.nextOffset = initialOffset;
    this.maxSentOffset = initialOffset;
  }

  /** Returns the byte range of the next packet, or `null` if nothing may be sent now. */
  takeNextRange(): { start: number; end: number } | null {
    const { imageBytes, payloadBytes, windowBytes } = this.options;
    const start = this.nextOffset;
    const end = Math.min(start + Math.min(payloadBytes, windowBytes), imageBytes);
    if (start === imageBytes || end - this.acknowledgedOffset > windowBytes) return null;

    if (!this.isNextPacketRepeated) this.nextOffset = end;
    this.isNextPacketRepeated = false;
    this.maxSentOffset = Math.max(this.maxSentOffset, end);
    return { start, end };
  }

  /** Ignores an acknowledgement that is outdated or covers bytes that were never sent. */
  applyAck({ expectedOffset, hasGap }: FirmwareAck): void {
    if (expectedOffset < this.acknowledgedOffset || expectedOffset > this.maxSentOffset) return;
    // With no duplicates in flight, an unchanged offset means that the gap's report was lost.
    const hasUnreportedGap =
      expectedOffset === this.acknowledgedOffset && expectedOffset > this.recoveryOffset;

    this.acknowledgedOffset = expectedOffset;
    this.nextOffset = Math.max(this.nextOffset, expectedOffset);
    if (hasGap || hasUnreportedGap) this.rewindToAcknowledged();
  }

  rewindToAcknowledged(): void {
    this.nextOffset = this.acknowledgedOffset;
    this.recoveryOffset = this.maxSentOffset;
    // The scooter reports each gap once, so losing this packet again would cost a resend timeout.
    this.isNextPacketRepeated = true;
  }
}
