// Import this file first: each library looks its native module up once, at import.
import { createHash } from 'node:crypto';
import path from 'node:path';

import { NativeModules, Platform } from 'react-native';

import { BlePlx } from './fakeModules/blePlx';
import { downloadFileAsync, ExpoFetchModule } from './fakeModules/http';
import { EXPO_MODULES, PermissionsAndroid, RNCAsyncStorage } from './fakeModules/phoneModules';
import { IS_ANDROID, phone } from './fakeModules/phoneState';
import { ExpoSQLite } from './fakeModules/sqlite';

// In a development build, expo-sqlite connects to Metro.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

/** jest-expo uses the file in a package's `mocks` directory as its native module. */
function requirePackageMock(packageName: string, moduleName: string) {
  const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
  return jest.requireActual(path.join(packageDirectory, 'mocks', moduleName));
}

function computeDigest(algorithm: string, output: Uint8Array, data: Uint8Array) {
  output.set(createHash(algorithm).update(data).digest());
}

Object.entries({ BlePlx, PermissionsAndroid, RNCAsyncStorage }).forEach(([name, value]) =>
  Object.defineProperty(NativeModules, name, { value }),
);
Object.assign(globalThis.expo.modules, EXPO_MODULES, { ExpoFetchModule, ExpoSQLite });
requirePackageMock('expo-crypto', 'ExpoCrypto').digest = computeDigest;
requirePackageMock('expo-file-system', 'FileSystem').downloadFileAsync = downloadFileAsync;

// React Native's fetch classes have fewer features than Node's. Loading them also loads Expo's
// `fetch`, so it must follow the installation of `ExpoFetchModule`.
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers, Request, Response, self: globalThis });

if (IS_ANDROID) Object.defineProperty(Platform, 'Version', { get: () => phone.androidApiLevel });

beforeEach(() => requirePackageMock('expo-file-system', 'FileSystem').__resetMockFileSystem());
