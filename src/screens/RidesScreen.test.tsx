import { screen, userEvent } from '@testing-library/react-native';

import { createRide } from '../../test/rides/createRide';
import { renderAppWithRides } from '../../test/rides/renderAppWithRides';
import { advanceAppTime, pressButton } from '../../test/userActions';
import { getStartOfDay } from '../services/rides/calendarDays';

function createRideDaysAgo(dayCount) {
  return createRide(getStartOfDay(Date.now(), -dayCount));
}

async function openCorruptHistory() {
  const { services } = await renderAppWithRides([createRideDaysAgo(0)], '/');
  services.rideDatabase.setFaults({ isCorrupt: true });
  await pressButton('Rides');
  expect(screen.getByText('Cannot open your rides')).toBeVisible();
  return services;
}

test('opens from the Dashboard with an empty state', async () => {
  await renderAppWithRides([], '/');

  await pressButton('Rides');

  expect(screen.getByText('No rides yet')).toBeVisible();
});

test('shows the totals of the last 7 days', async () => {
  await renderAppWithRides([0, 1, 7].map(createRideDaysAgo), '/rides');

  expect(screen.getByLabelText('Last 7 days, 12.8 kilometres, 2 rides')).toBeVisible();
  expect(screen.getByLabelText('Yesterday, 6.4 kilometres')).toBeVisible();
});

test('lists the rides by day', async () => {
  await renderAppWithRides([1, 0].map(createRideDaysAgo), '/rides');

  const [, firstDay, secondDay] = screen.getAllByRole('heading');
  expect(firstDay).toHaveTextContent('Today');
  expect(secondDay).toHaveTextContent('Yesterday');
  expect(screen.getAllByRole('button', { name: /6\.4\skm.*24\smin, 12\s% used/ })).toHaveLength(2);
});

test('adds a ride that is recorded while the list is open', async () => {
  const { scooter } = await renderAppWithRides([], '/rides');

  scooter.update({ speedKmh: 18 });
  await advanceAppTime(41_000);

  expect(screen.getByRole('button', { name: /^0\.2\skm/ })).toBeVisible();
});

test('shows that recording is off after the rider switches it off', async () => {
  await renderAppWithRides([], '/rides');
  await pressButton('Ride options');

  await userEvent.press(screen.getByRole('switch', { name: /Record rides/ }));
  await pressButton('Done');

  expect(await screen.findByText('Recording is off')).toBeVisible();
});

test('deletes all rides after confirmation', async () => {
  await renderAppWithRides([0, 1].map(createRideDaysAgo), '/rides');
  await pressButton('Ride options');
  await pressButton('Delete all rides');

  await pressButton('Delete');

  expect(await screen.findByText('No rides yet')).toBeVisible();
});

test('shows that rides cannot be saved while writes fail', async () => {
  const { services } = await renderAppWithRides([], '/rides');

  services.rideDatabase.setFaults({ isDiskFull: true });
  await advanceAppTime(21_000);

  expect(screen.getByText('Rides cannot be saved')).toBeVisible();
});

test('loads the rides on Retry after a failed read', async () => {
  const services = await openCorruptHistory();

  services.rideDatabase.setFaults({ isCorrupt: false });
  await pressButton('Retry');

  expect(screen.getByText('Last 7 days')).toBeVisible();
});

test('replaces a corrupt database after confirmation', async () => {
  await openCorruptHistory();

  await pressButton('Reset ride history');
  await pressButton('Reset');

  expect(await screen.findByText('No rides yet')).toBeVisible();
});
