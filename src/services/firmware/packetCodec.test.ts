import { decodeAck, encodeDataPacket, getMaxPayloadBytes } from './packetCodec';

test.each([
  [185, 178],
  [247, 240],
  [517, 240],
])('MTU %i carries %i image bytes', (mtu, expectedBytes) => {
  expect(getMaxPayloadBytes(mtu)).toBe(expectedBytes);
});

test('prefixes the payload with its little-endian offset', () => {
  expect([...encodeDataPacket(0x030201, Uint8Array.of(9, 8))]).toEqual([1, 2, 3, 0, 9, 8]);
});

test('decodes an acknowledgement that is a view into a larger buffer', () => {
  const bytes = Uint8Array.of(0xff, 1, 2, 3, 0, 1).subarray(1);

  expect(decodeAck(bytes)).toEqual({ expectedOffset: 0x030201, hasGap: true });
});

test.each([[[]], [[0, 0, 0, 0]], [[0, 0, 0, 0, 0, 0]], [[0, 0, 0, 0, 2]]])(
  'rejects the acknowledgement %j',
  (bytes) => {
    expect(decodeAck(Uint8Array.from(bytes))).toBeNull();
  },
);
