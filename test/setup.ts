import { format } from 'node:util';

// expo-router/testing-library replaces Reanimated with this module, so the additions that the
// bottom sheet needs must be made here.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const reanimatedMock = jest.requireActual('react-native-reanimated/mock');
  const makeMutable = reanimatedMock.useSharedValue;
  return {
    ...reanimatedMock,
    makeMutable,
    useSharedValue: (initialValue: unknown) => useState(() => makeMutable(initialValue))[0],
    useReducedMotion: () => false,
  };
});
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer creates no native views, and the sheet's scroll view requires a view handle.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

const consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
