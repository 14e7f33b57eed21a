import { createAppStorage } from './appStorage';
import { createFakeServices } from '../../../test/fakeServices';

// Phones hold records in this form. A change that breaks a row here needs a migration.
test.each([
  [
    'scooters',
    'keyValueStorage',
    'scooter/A',
    {
      id: 'A',
      nickname: 'Commuter',
      modelCode: 'premiumA',
      firmwareVersion: '2.3.0',
      batteryType: 'Li-ion 48 V 15 Ah',
      maxSpeedRange: { min: 5, max: 25 },
      lastConnectedAt: 1799000000000,
    },
  ],
  [
    'rideSettings',
    'keyValueStorage',
    'rideSettings/A',
    {
      scooterId: 'A',
      maxSpeedKmh: 20,
      throttleLevel: 3,
      brakeLevel: 2,
      indicatorSound: null,
      zeroStart: true,
      zeroStartAckAt: 1799000000000,
    },
  ],
  ['lockStates', 'keyValueStorage', 'lockState/A', { locked: true, confirmedAt: 1799000000000 }],
  [
    'authAttempts',
    'keyValueStorage',
    'authAttempts/A',
    { scooterId: 'A', failures: 5, lockedUntil: 1799000000000 },
  ],
  ['codeChangeMarkers', 'keyValueStorage', 'codeChange/A', true],
  [
    'codes',
    'secureStorage',
    'code/A',
    { scooterId: 'A', code: '012345', pendingCode: null, remember: true },
  ],
  [
    'preferences',
    'keyValueStorage',
    'preferences/A',
    {
      theme: 'dark',
      language: 'de',
      distanceUnit: 'mi',
      temperatureUnit: 'fahrenheit',
      isRideRecordingEnabled: false,
      hasRequestedBluetooth: true,
    },
  ],
] as const)('reads a version 1 record of %s', async (collection, storageName, key, data) => {
  const services = createFakeServices();
  services[storageName].entries.set(key, JSON.stringify({ version: 1, data }));

  const record = await createAppStorage(services, jest.fn())[collection].readRecord('A');

  expect(record).toEqual(data);
});
