import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const PACKET_HEADER_BYTES = 4;

export interface UpdateRequest {
  version: string;
  sizeBytes: number;
  sha256: string;
}

export interface FirmwareImage {
  version: string;
  bytes: Uint8Array;
}

interface FlashSlot extends FirmwareImage {
  expectedSha256: string;
  expectedOffset: number;
  hash: ReturnType<typeof sha256.create>;
}

/** The scooter's side of a firmware transfer. The caller ends each connection event. */
export class FirmwareReceiver {
  private slot: FlashSlot | null = null;
  private isReceiving = false;
  private hasReceivedInEvent = false;
  private unacknowledgedBytes = 0;
  private gapStatus: 'none' | 'detected' | 'reported' = 'none';

  constructor(private readonly windowBytes = 8192) {}

  /** The number of image bytes in the second flash slot. */
  get receivedBytes(): number {
    return this.slot?.expectedOffset ?? 0;
  }

  beginUpdate(request: UpdateRequest): { offset: number; windowBytes: number } {
    if (
      this.slot?.expectedSha256 !== request.sha256 ||
      this.slot.bytes.length !== request.sizeBytes
    ) {
      this.slot = {
        version: request.version,
        bytes: new Uint8Array(request.sizeBytes),
        expectedSha256: request.sha256,
        expectedOffset: 0,
        hash: sha256.create(),
      };
    }
    this.slot.version = request.version;
    this.suspendTransfer();
    this.isReceiving = true;
    return { offset: this.slot.expectedOffset, windowBytes: this.windowBytes };
  }

  receivePacket(packet: Uint8Array): void {
    const { slot } = this;
    if (!slot || !this.isReceiving || packet.length <= PACKET_HEADER_BYTES) return;
    this.hasReceivedInEvent = true;

    const offset = new DataView(packet.buffer, packet.byteOffset).getUint32(0, true);
    if (offset > slot.expectedOffset && this.gapStatus === 'none') this.gapStatus = 'detected';
    if (offset !== slot.expectedOffset) return;

    const payload = packet.subarray(PACKET_HEADER_BYTES);
    const exceedsImage = offset + payload.length > slot.bytes.length;
    const exceedsWindow = this.unacknowledgedBytes + payload.length > this.windowBytes;
    if (exceedsImage || exceedsWindow) return;

    slot.bytes.set(payload, offset);
    slot.hash.update(payload);
    slot.expectedOffset += payload.length;
    this.unacknowledgedBytes += payload.length;
    this.gapStatus = 'none';
  }

  /** Returns the `firmwareAck` value, or `null` if no packet arrived in this connection event. */
  endConnectionEvent(): Uint8Array | null {
    if (!this.hasReceivedInEvent) return null;
    const ack = new DataView(new ArrayBuffer(5));
    ack.setUint32(0, this.receivedBytes, true);
    if (this.gapStatus === 'detected') {
      ack.setUint8(4, 1);
      this.gapStatus = 'reported';
    }
    this.hasReceivedInEvent = false;
    this.unacknowledgedBytes = 0;
    return new Uint8Array(ack.buffer);
  }

  /** Keeps the partial image, and ignores packets until the next `beginUpdate`. */
  suspendTransfer(): void {
    this.isReceiving = false;
    this.hasReceivedInEvent = false;
    this.unacknowledgedBytes = 0;
    this.gapStatus = 'none';
  }

  /** Empties the flash slot. Returns its image, or `null` if the size or hash does not match. */
  commitUpdate(): FirmwareImage | null {
    const { slot } = this;
    this.slot = null;
    this.suspendTransfer();
    if (!slot || slot.expectedOffset !== slot.bytes.length) return null;
    if (bytesToHex(slot.hash.digest()) !== slot.expectedSha256) return null;
    return { version: slot.version, bytes: slot.bytes };
  }
}
