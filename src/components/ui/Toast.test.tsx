import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast, ToastHost } from './Toast';

beforeEach(async () => {
  await render(<ToastHost />);
  await act(() => showToast({ tone: 'success', message: 'Code changed.' }));
});

test('shows the message as an alert', () => {
  expect(screen.getByRole('alert', { name: 'Code changed.' })).toBeOnTheScreen();
});

test('announces the message to screen readers', () => {
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Code changed.',
    { queue: true },
  );
});

test('hides the message after 4 s', async () => {
  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByText('Code changed.')).not.toBeOnTheScreen();
});
