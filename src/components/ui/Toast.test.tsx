import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast, ToastHost } from './Toast';

describe('showToast', () => {
  beforeEach(async () => {
    await render(<ToastHost />);
    await act(() => showToast({ tone: 'success', message: 'Code changed.' }));
  });

  it('shows the message as an alert', () => {
    expect(screen.getByRole('alert', { name: 'Code changed.' })).toBeOnTheScreen();
  });

  it('announces the message to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Code changed.',
      { queue: true },
    );
  });

  it('hides the message after 4 s', async () => {
    await act(() => jest.advanceTimersByTimeAsync(4000));

    expect(screen.queryByText('Code changed.')).toBeNull();
  });
});
