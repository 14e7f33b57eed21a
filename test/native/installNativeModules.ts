// Import this file first: each library looks its native module up once, at import.
import { NativeModules, Platform } from 'react-native';

import { BlePlx } from './fakeModules/blePlx';
import { EXPO_MODULES, PermissionsAndroid, RNCAsyncStorage } from './fakeModules/phoneModules';
import { IS_ANDROID, phone } from './fakeModules/phoneState';

Object.entries({ BlePlx, PermissionsAndroid, RNCAsyncStorage }).forEach(([name, value]) =>
  Object.defineProperty(NativeModules, name, { value }),
);
Object.assign(globalThis.expo.modules, EXPO_MODULES);

if (IS_ANDROID) Object.defineProperty(Platform, 'Version', { get: () => phone.androidApiLevel });
