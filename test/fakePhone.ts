import { Emitter } from './emitter';
import type {
  AppLifecycle,
  HapticFeedback,
  Haptics,
  Network,
  OwnerAuthenticationResult,
  OwnerAuthenticator,
  PhoneBattery,
  SystemAppearance,
  SystemSettings,
  SystemSettingsPage,
  UncaughtErrors,
  WakeLock,
} from '../src/services/phone';

export interface FakeAppLifecycle extends AppLifecycle {
  readonly listenerCount: number;
  setForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changeEmitter = new Emitter<boolean>();
  let isInForeground = true;
  return {
    get listenerCount() {
      return changeEmitter.listenerCount;
    },
    isInForeground: () => isInForeground,
    subscribe: changeEmitter.subscribe,
    setForeground(nextValue) {
      if (nextValue === isInForeground) return;
      isInForeground = nextValue;
      changeEmitter.emit(isInForeground);
    },
  };
}

export interface FakeHaptics extends Haptics {
  readonly playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) };
}

export interface FakeWakeLock extends WakeLock {
  readonly activeTags: Set<string>;
}

export function createFakeWakeLock(): FakeWakeLock {
  const activeTags = new Set<string>();
  return {
    activeTags,
    acquire(tag) {
      activeTags.add(tag);
      return () => {
        activeTags.delete(tag);
      };
    },
  };
}

export interface FakeSystemAppearance extends SystemAppearance {
  readonly appliedThemes: string[];
}

export function createFakeSystemAppearance(): FakeSystemAppearance {
  const appliedThemes: string[] = [];
  return { appliedThemes, applyTheme: (theme) => appliedThemes.push(theme) };
}

export interface FakeSystemSettings extends SystemSettings {
  readonly openedPages: SystemSettingsPage[];
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const openedPages: SystemSettingsPage[] = [];
  return { openedPages, openPage: (page) => openedPages.push(page) };
}

export interface FakeOwnerAuthenticator extends OwnerAuthenticator {
  setResult(result: OwnerAuthenticationResult): void;
}

export function createFakeOwnerAuthenticator(): FakeOwnerAuthenticator {
  let result: OwnerAuthenticationResult = 'authenticated';
  return {
    authenticateOwner: async () => result,
    setResult(nextResult) {
      result = nextResult;
    },
  };
}

export interface FakePhoneBattery extends PhoneBattery {
  setBatteryPct(batteryPct: number | null): void;
}

export function createFakePhoneBattery(): FakePhoneBattery {
  let batteryPct: number | null = 80;
  return {
    getBatteryPct: async () => batteryPct,
    setBatteryPct(nextBatteryPct) {
      batteryPct = nextBatteryPct;
    },
  };
}

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    setConnected(nextValue) {
      isConnected = nextValue;
    },
  };
}

export interface FakeUncaughtErrors extends UncaughtErrors {
  /** Resolves when every listener has finished. */
  emitError(error: unknown): Promise<void>;
}

export function createFakeUncaughtErrors(): FakeUncaughtErrors {
  const listeners = new Set<(error: unknown) => Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emitError(error) {
      await Promise.all([...listeners].map((listener) => listener(error)));
    },
  };
}
