import { transferImage } from './transfer';
import { Emitter } from '../../../test/emitter';
import { getPacketOffset } from '../../../test/firmware/updateHarness';
import { advanceTime } from '../../../test/sessionHarness';

/** Sends 2,100 bytes in packets of 200, with a window of three packets. */
async function startTransfer({ offset = 0, windowBytes = 600, write = async () => {} } = {}) {
  const ackEmitter = new Emitter<Uint8Array>();
  const controller = new AbortController();
  const packets: Uint8Array[] = [];
  const onResult = jest.fn();
  const connection = {
    mtu: 207,
    signal: controller.signal,
    subscribeToFirmwareAcks: ackEmitter.subscribe,
    writeFirmwareData(packet: Uint8Array) {
      packets.push(packet);
      return write();
    },
  };

  /** Returns the offsets of the packets that were written since the last call. */
  async function takeOffsets(durationMs = 0) {
    await advanceTime(durationMs);
    return packets.splice(0).map(getPacketOffset);
  }

  function sendAck(expectedOffset: number, status = 0) {
    ackEmitter.emit(Uint8Array.of(expectedOffset & 0xff, expectedOffset >> 8, 0, 0, status));
    return takeOffsets();
  }

  void transferImage(connection, new Uint8Array(2100), { offset, windowBytes }).then(onResult);
  const initialOffsets = await takeOffsets();
  return { ackEmitter, controller, onResult, initialOffsets, takeOffsets, sendAck };
}

test('sends one window without an acknowledgement', async () => {
  expect((await startTransfer()).initialOffsets).toEqual([0, 200, 400]);
});

test('starts at the scooter’s offset', async () => {
  expect((await startTransfer({ offset: 1750 })).initialOffsets).toEqual([1750, 1950]);
});

test('sends nothing when the scooter holds the whole image', async () => {
  const { initialOffsets, onResult } = await startTransfer({ offset: 2100 });

  expect(initialOffsets).toEqual([]);
  expect(onResult).toHaveBeenCalledWith('completed');
});

test('shortens the packets to a window below the packet size', async () => {
  const { sendAck } = await startTransfer({ windowBytes: 50 });

  expect(await sendAck(50)).toEqual([50]);
});

test('writes no packet while a write is pending', async () => {
  const { sendAck } = await startTransfer({ write: () => new Promise(() => {}) });

  expect(await sendAck(200)).toEqual([]);
});

test('advances the window by the acknowledged bytes', async () => {
  const { sendAck } = await startTransfer();

  expect(await sendAck(400)).toEqual([600, 800]);
});

test('resends from a reported gap, with the first packet twice', async () => {
  const { sendAck } = await startTransfer();

  expect(await sendAck(200, 1)).toEqual([200, 200, 400, 600]);
});

test('resends when an unchanged offset reveals a lost gap report', async () => {
  const { sendAck } = await startTransfer();
  await sendAck(200);

  expect(await sendAck(200)).toEqual([200, 200, 400, 600]);
});

test('does not resend again for the discarded packets behind a gap', async () => {
  const { sendAck } = await startTransfer();
  await sendAck(200, 1);

  expect(await sendAck(200)).toEqual([]);
});

test('resends from the acknowledged offset after 250 ms without an acknowledgement', async () => {
  const { sendAck, takeOffsets } = await startTransfer();
  await sendAck(200);

  expect(await takeOffsets(249)).toEqual([]);
  expect(await takeOffsets(1)).toEqual([200, 200, 400, 600]);
});

test('ignores an acknowledgement of bytes that were never sent', async () => {
  const { sendAck, onResult } = await startTransfer();

  await sendAck(2100);

  expect(onResult).not.toHaveBeenCalled();
});

test('stalls 3 s after the last progress, although acknowledgements arrive', async () => {
  const { sendAck, onResult } = await startTransfer();
  await advanceTime(1000);
  await sendAck(200);

  await advanceTime(2999);
  await sendAck(200);
  expect(onResult).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(onResult).toHaveBeenCalledWith('stalled');
});

test('completes on the last acknowledgement', async () => {
  const { sendAck, onResult } = await startTransfer({ offset: 1750 });

  await sendAck(2100);

  expect(onResult).toHaveBeenCalledWith('completed');
});

test('leaves no timer or subscription after completion', async () => {
  const { sendAck, ackEmitter } = await startTransfer({ offset: 1750 });

  await sendAck(2100);

  expect(jest.getTimerCount()).toBe(0);
  expect(ackEmitter.listenerCount).toBe(0);
});

test('stops when the connection closes', async () => {
  const { controller, onResult, takeOffsets } = await startTransfer();

  controller.abort();

  expect(await takeOffsets(1000)).toEqual([]);
  expect(onResult).toHaveBeenCalledWith('disconnected');
});

test('stops when a write is rejected', async () => {
  const { initialOffsets, onResult } = await startTransfer({
    write: () => Promise.reject(new Error('Write failed')),
  });

  expect(initialOffsets).toEqual([0]);
  expect(onResult).toHaveBeenCalledWith('disconnected');
});
