const MAX_MTU = 247;
const ATT_HEADER_BYTES = 3;
const OFFSET_BYTES = 4;
const ACK_BYTES = 5;
const STATUS_GAP = 1;

export interface FirmwareAck {
  /** The offset of the first byte that the scooter does not hold yet. */
  expectedOffset: number;
  /** The scooter discarded a packet above `expectedOffset`. */
  hasGap: boolean;
}

export function getMaxPayloadBytes(mtu: number): number {
  return Math.min(mtu, MAX_MTU) - ATT_HEADER_BYTES - OFFSET_BYTES;
}

export function encodeDataPacket(offset: number, payload: Uint8Array): Uint8Array {
  const packet = new Uint8Array(OFFSET_BYTES + payload.length);
  new DataView(packet.buffer).setUint32(0, offset, true);
  packet.set(payload, OFFSET_BYTES);
  return packet;
}

/** Returns `null` if `bytes` has the wrong length or an unknown status. */
export function decodeAck(bytes: Uint8Array): FirmwareAck | null {
  if (bytes.length !== ACK_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const status = view.getUint8(OFFSET_BYTES);
  if (status > STATUS_GAP) return null;
  return { expectedOffset: view.getUint32(0, true), hasGap: status === STATUS_GAP };
}
