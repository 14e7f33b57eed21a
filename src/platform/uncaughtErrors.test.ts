import { createUncaughtErrors } from './uncaughtErrors';

const ERROR = new Error('Uncaught');

let defaultHandler, trackerOptions;

beforeEach(() => {
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (trackerOptions = options),
  };
});

test('passes a fatal error to the default handler when the listener has finished', async () => {
  createUncaughtErrors().subscribe(() => new Promise((resolve) => setTimeout(resolve, 300)));

  ErrorUtils.getGlobalHandler()(ERROR, true);

  await jest.advanceTimersByTimeAsync(299);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('passes a fatal error on after 1.5 s if the listener never finishes', async () => {
  createUncaughtErrors().subscribe(() => new Promise(() => {}));

  ErrorUtils.getGlobalHandler()(ERROR, true);
  await jest.advanceTimersByTimeAsync(1500);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('passes a fatal error on if the listener rejects', async () => {
  createUncaughtErrors().subscribe(() => Promise.reject(new Error('Report failed')));

  ErrorUtils.getGlobalHandler()(ERROR, true);
  await jest.advanceTimersByTimeAsync(0);

  expect(defaultHandler.mock.calls).toEqual([[ERROR, true]]);
});

test('reports an unhandled rejection as a non-fatal error', async () => {
  const listener = jest.fn();
  createUncaughtErrors().subscribe(listener);

  trackerOptions.onUnhandled(1, ERROR);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith(ERROR);
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, false);
});

test('restores the default handler on unsubscribe', () => {
  createUncaughtErrors().subscribe(jest.fn())();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
