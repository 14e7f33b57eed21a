import { trackProgress } from './progressTracker';

test('reports ten times per second for 1,000 packets per second', () => {
  const onReport = jest.fn();
  const recordProgress = trackProgress(0, 10_000, onReport);
  onReport.mockClear();

  for (let completedBytes = 1; completedBytes <= 1000; completedBytes += 1) {
    jest.advanceTimersByTime(1);
    recordProgress(completedBytes);
  }

  expect(onReport).toHaveBeenCalledTimes(10);
});

test('reports completion without delay', () => {
  const onReport = jest.fn();

  trackProgress(0, 1000, onReport)(1000);

  expect(onReport).toHaveBeenLastCalledWith({ progress: 1, remainingSeconds: null });
});

test('excludes the bytes of earlier attempts from the rate', () => {
  const onReport = jest.fn();
  const recordProgress = trackProgress(500, 1000, onReport);

  jest.advanceTimersByTime(2000);
  recordProgress(600);

  expect(onReport).toHaveBeenLastCalledWith({ progress: 0.6, remainingSeconds: 8 });
});
