import { scanForScooters } from './scooterScan';
import { FakeScooter } from '../../../test/fakeScooter/FakeScooter';
import { createFakeScooterLink } from '../../../test/fakeScooterLink';
import { advanceTime } from '../../../test/sessionHarness';

async function startScan(scooters: FakeScooter[]) {
  const link = createFakeScooterLink({ scooters });
  const onChange = jest.fn();
  const stopScan = scanForScooters(link, onChange);
  await advanceTime();
  return { link, stopScan, getState: () => onChange.mock.lastCall?.[0] };
}

test('lists a scooter on its first advertisement', async () => {
  const scooter = new FakeScooter({ modelCode: 'premiumB', serial: '03C9', rssi: -75 });

  const { getState } = await startScan([scooter]);

  expect(getState().scooters).toEqual([
    { id: scooter.id, modelCode: 'premiumB', serial: '03C9', signalLevel: 2 },
  ]);
});

test('ignores a device with another local name', async () => {
  const { getState } = await startScan([new FakeScooter({ serial: 'WXYZ' })]);

  await advanceTime(1000);

  expect(getState().scooters).toEqual([]);
});

test('keeps the order when signal strength changes', async () => {
  const scooters = [
    new FakeScooter({ serial: '000A', rssi: -50 }),
    new FakeScooter({ serial: '000B', rssi: -70 }),
  ];
  const { getState } = await startScan(scooters);

  scooters[0].update({ rssi: -95 });
  await advanceTime(1000);

  expect(getState().scooters).toMatchObject([
    { serial: '000A', signalLevel: 1 },
    { serial: '000B', signalLevel: 3 },
  ]);
});

test('removes a scooter that stops advertising', async () => {
  const scooter = new FakeScooter();
  const { getState } = await startScan([scooter]);

  scooter.powerOff();
  await advanceTime(6000);

  expect(getState()).toEqual({ status: 'empty' });
});

test('leaves no timer after it is stopped', async () => {
  const { stopScan } = await startScan([new FakeScooter()]);

  stopScan();

  expect(jest.getTimerCount()).toBe(0);
});
