import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { RangeReadout } from './RangeReadout';
import { FakeScooter } from '../../../test/fakeScooter/FakeScooter';
import { createPreparedServices, renderConnectedApp } from '../../../test/renderApp';
import { renderAppWithRides } from '../../../test/rides/renderAppWithRides';
import { seedRides } from '../../../test/rides/seedRides';
import { advanceAppTime } from '../../../test/userActions';
import { AppProvider } from '../../contexts/AppContext';
import { colorsByScheme } from '../../theme';

test('shows that the range of a new scooter is still being learned', async () => {
  await renderConnectedApp();

  expect(screen.getByLabelText('Range, Still learning')).toBeVisible();
});

test('shows the learned range on the Dashboard', async () => {
  await renderAppWithRides([], '/');

  expect(screen.getByLabelText('Range, about 39 kilometres')).toBeVisible();
});

test('greys the range while telemetry is stale', async () => {
  const { scooter } = await renderAppWithRides([], '/');

  scooter.faults.isTelemetryPaused = true;
  await advanceAppTime(6000);

  expect(screen.getByText('39')).toHaveStyle({ color: colorsByScheme.light.foregroundMuted });
});

test('renders once per change of the displayed figure', async () => {
  const scooter = new FakeScooter();
  const services = await createPreparedServices([scooter], [scooter]);
  await seedRides(services, scooter.id);
  const onRender = jest.fn();
  await render(
    <AppProvider services={services}>
      <Profiler id="range" onRender={onRender}>
        <RangeReadout />
      </Profiler>
    </AppProvider>,
  );
  await advanceAppTime();
  onRender.mockClear();

  scooter.update({ batteryPct: 76 });
  for (let second = 0; second < 90; second += 1) await advanceAppTime(1000);

  expect(screen.getByText('38')).toBeVisible();
  expect(onRender).toHaveBeenCalledTimes(1);
});
