export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'de'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

export interface Preferences {
  theme: (typeof THEME_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
  distanceUnit: (typeof DISTANCE_UNITS)[number];
  temperatureUnit: (typeof TEMPERATURE_UNITS)[number];
  isRideRecordingEnabled: boolean;
  /** False until the rider has read why the app needs Bluetooth and has chosen to continue. */
  hasRequestedBluetooth: boolean;
}
