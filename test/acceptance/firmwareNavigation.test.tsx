import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { renderFirmware } from '../firmware/renderFirmware';
import { advanceAppTime, pressButton } from '../userActions';

const DOWNLOAD_DURATION_MS = 5000;

async function startUpdate() {
  jest.mocked(Linking.addEventListener).mockClear();
  const context = await renderFirmware();
  context.services.server.delayMs = DOWNLOAD_DURATION_MS;
  await pressButton('Update');
  return context;
}

async function openDeepLink(url: string) {
  await act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url });
  });
  await advanceAppTime();
}

function isBackGestureDisabled() {
  return screen.container.queryAll(({ props }) => props.gestureEnabled === false).length > 0;
}

describe('during an update', () => {
  test('the header has no back button', async () => {
    await startUpdate();

    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test('going back keeps the screen and says why', async () => {
    await startUpdate();

    await act(() => router.back());

    expect(screen.getByText('Updating to 2.4.1')).toBeOnTheScreen();
    expect(screen.getByText(/^Stay on this screen/)).toBeOnTheScreen();
  });

  test.each(['my-scooters', 'unknown'])('a deep link to /%s is ignored', async (path) => {
    await startUpdate();

    await openDeepLink(`voltdeck://${path}`);

    expect(screen.getByText('Updating to 2.4.1')).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('the back gesture is disabled until the job ends', async () => {
      await startUpdate();
      expect(isBackGestureDisabled()).toBe(true);

      await advanceAppTime(2 * DOWNLOAD_DURATION_MS);
      expect(isBackGestureDisabled()).toBe(false);
    });
  } else {
    test('the back button neither leaves the screen nor closes the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await startUpdate();

      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Updating to 2.4.1')).toBeOnTheScreen();
      expect(screen.getByText(/^Stay on this screen/)).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();
    });
  }
});

describe.each(['done', 'failed'])('after a job has ended as %s', (jobState) => {
  beforeEach(async () => {
    const { services } = await startUpdate();
    if (jobState === 'failed') services.server.withdrawRelease();
    await advanceAppTime(2 * DOWNLOAD_DURATION_MS);
  });

  test('the back button leaves the screen', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('a deep link opens its screen', async () => {
    await openDeepLink('voltdeck://my-scooters');

    expect(screen.getByRole('heading', { name: /My Scooters/i })).toBeOnTheScreen();
  });
});
