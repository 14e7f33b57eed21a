import type { Preferences } from '../types/preferences';
import type { Unsubscribe } from '../types/subscription';

export interface AppLifecycle {
  /** Also true while a system prompt covers the app on iOS. */
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export type HapticFeedback = 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Each `tag` is its own lock. */
  acquire(tag: string): () => void;
}

export interface SystemAppearance {
  applyTheme(theme: Preferences['theme'], backgroundColor: string): void;
}

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  openPage(page: SystemSettingsPage): void;
}

/** `unavailable`: the phone has neither biometrics nor a passcode. */
export type OwnerAuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

export interface OwnerAuthenticator {
  authenticateOwner(promptMessage: string, cancelLabel: string): Promise<OwnerAuthenticationResult>;
}

export interface PhoneBattery {
  /** A whole percentage, or `null` when the phone reports no level. */
  getBatteryPct(): Promise<number | null>;
}

export interface Network {
  /** True on any network, also a LAN without internet access. */
  isConnected(): Promise<boolean>;
}

export interface UncaughtErrors {
  subscribe(listener: (error: unknown) => Promise<void>): Unsubscribe;
}
