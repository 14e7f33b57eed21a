import { screen } from '@testing-library/react-native';

import { createRide } from '../../test/rides/createRide';
import { renderAppWithRides } from '../../test/rides/renderAppWithRides';
import { pressButton } from '../../test/userActions';

const RIDE = createRide(new Date(2026, 5, 1, 8, 12).getTime());

async function openRide(ride = RIDE) {
  const { services } = await renderAppWithRides([ride], '/rides');
  await pressButton(/^6\.4\skm/);
  return services;
}

test('shows the figures of a ride', async () => {
  await openRide();

  for (const label of [
    'Distance, 6.4 kilometres',
    'Time, 24 minutes',
    'Average, 16.0 kilometres per hour',
    'Used, 12 percent',
    'Energy, 86 watt-hours',
    'Per km, 13.4 watt-hours per kilometre',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('shows a speed chart and a battery chart', async () => {
  await openRide();

  expect(screen.getByRole('img', { name: 'Speed, Top 19.8 km/h' })).toBeVisible();
  expect(screen.getByRole('img', { name: 'Battery, 90 % to 78 %' })).toBeVisible();
});

test('shows how much of an interrupted ride was measured', async () => {
  await openRide({ ...RIDE, measurements: { ...RIDE.measurements, measuredDistanceM: 5100 } });

  expect(screen.getByText(/Energy and charts cover 5\.1\skm/)).toBeVisible();
});

test('explains a distance-only entry instead of drawing charts', async () => {
  await openRide({ ...RIDE, measurements: null, samples: [] });

  expect(screen.getByText(/only the distance is known/)).toBeVisible();
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

test('returns to an updated list after the ride is deleted', async () => {
  await openRide();

  await pressButton('Delete ride');
  await pressButton('Delete');

  expect(await screen.findByText('No rides yet')).toBeVisible();
});

test('reports a failed deletion on the ride’s screen', async () => {
  const services = await openRide();
  services.rideDatabase.setFaults({ isDiskFull: true });

  await pressButton('Delete ride');
  await pressButton('Delete');

  expect(await screen.findByText('Could not delete. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance, 6.4 kilometres')).toBeVisible();
});

test.each(['123', 'text'])('shows "Ride not found" for the rideId %s', async (rideId) => {
  await renderAppWithRides([RIDE], `/rides/${rideId}`);

  expect(screen.getByText('Ride not found')).toBeVisible();
});

test('loads the ride on Retry after a failed read', async () => {
  const { services } = await renderAppWithRides([RIDE], '/rides');
  services.rideDatabase.setFaults({ isCorrupt: true });
  await pressButton(/^6\.4\skm/);
  services.rideDatabase.setFaults({ isCorrupt: false });

  await pressButton('Retry');

  expect(screen.getByLabelText('Distance, 6.4 kilometres')).toBeVisible();
});
