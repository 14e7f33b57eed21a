import { createHash } from 'node:crypto';

import { FirmwareReceiver } from './FirmwareReceiver';

const PAYLOAD_BYTES = 10;
const IMAGE = Buffer.from(Array.from({ length: 40 }, (_, index) => index));
const REQUEST = {
  version: '2.4.1',
  sizeBytes: IMAGE.length,
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
};

function beginTransfer(windowBytes) {
  const receiver = new FirmwareReceiver(windowBytes);
  receiver.beginUpdate(REQUEST);
  return receiver;
}

function runConnectionEvent(receiver, offsets, image = IMAGE) {
  for (const offset of offsets) {
    const payload = image.subarray(offset, offset + PAYLOAD_BYTES);
    receiver.receivePacket(Uint8Array.of(offset, 0, 0, 0, ...payload));
  }
  const ack = receiver.endConnectionEvent();
  return ack && { offset: Buffer.from(ack).readUInt32LE(), status: ack[4] };
}

test('sends no acknowledgement for an event without data', () => {
  expect(runConnectionEvent(beginTransfer(), [])).toBeNull();
});

test('acknowledges a duplicate packet with status 0', () => {
  expect(runConnectionEvent(beginTransfer(), [0, 10, 0])).toEqual({ offset: 20, status: 0 });
});

test('reports a gap once per expected offset', () => {
  const receiver = beginTransfer();

  expect(runConnectionEvent(receiver, [10])).toEqual({ offset: 0, status: 1 });
  expect(runConnectionEvent(receiver, [20])).toEqual({ offset: 0, status: 0 });
  expect(runConnectionEvent(receiver, [0, 20])).toEqual({ offset: 10, status: 1 });
});

test('discards data beyond windowBytes', () => {
  expect(runConnectionEvent(beginTransfer(20), [0, 10, 20]).offset).toBe(20);
});

test.each([
  ['the same', REQUEST.sha256, 20],
  ['another', 'f'.repeat(64), 0],
])('returns the resume offset for %s hash', (_description, sha256, expectedOffset) => {
  const receiver = beginTransfer();
  runConnectionEvent(receiver, [0, 10]);
  receiver.suspendTransfer();

  expect(receiver.beginUpdate({ ...REQUEST, sha256 }).offset).toBe(expectedOffset);
});

test('discards a corrupted image on commit', () => {
  const receiver = beginTransfer();
  runConnectionEvent(receiver, [0, 10, 20, 30], Buffer.alloc(IMAGE.length));

  expect(receiver.commitUpdate()).toBeNull();
  expect(receiver.beginUpdate(REQUEST).offset).toBe(0);
});
