import Joi from 'joi';

import {
  DISTANCE_UNITS,
  LANGUAGE_PREFERENCES,
  TEMPERATURE_UNITS,
  THEME_PREFERENCES,
  type Preferences,
} from '../../types/preferences';
import type {
  AuthAttempts,
  LockState,
  RideSettings,
  Scooter,
  StoredCode,
} from '../../types/scooter';
import { accessCodeSchema } from '../scooter/accessCode';
import { deviceInfoFields, scooterSettingsFields } from '../scooter/scooterSchemas';

const MAX_TIMESTAMP = 8.64e15;
const timestampSchema = Joi.number().min(0).max(MAX_TIMESTAMP);

export const scooterSchema = Joi.object<Scooter>({
  ...deviceInfoFields,
  id: Joi.string(),
  nickname: Joi.string(),
  lastConnectedAt: timestampSchema,
});

export const rideSettingsSchema = Joi.object<RideSettings>({
  ...scooterSettingsFields,
  scooterId: Joi.string(),
  zeroStartAckAt: timestampSchema.allow(null),
});

export const lockStateSchema = Joi.object<LockState>({
  locked: Joi.boolean(),
  confirmedAt: timestampSchema,
});

export const authAttemptsSchema = Joi.object<AuthAttempts>({
  scooterId: Joi.string(),
  failures: Joi.number().integer().min(0),
  lockedUntil: timestampSchema.allow(null),
});

export const storedCodeSchema = Joi.object<StoredCode>({
  scooterId: Joi.string(),
  code: accessCodeSchema,
  pendingCode: accessCodeSchema.allow(null),
  remember: Joi.valid(true),
});

export const codeChangeMarkerSchema = Joi.any<true>().valid(true);

export const preferencesSchema = Joi.object<Preferences>({
  theme: Joi.valid(...THEME_PREFERENCES),
  language: Joi.valid(...LANGUAGE_PREFERENCES),
  distanceUnit: Joi.valid(...DISTANCE_UNITS),
  temperatureUnit: Joi.valid(...TEMPERATURE_UNITS),
  isRideRecordingEnabled: Joi.boolean(),
  hasRequestedBluetooth: Joi.boolean(),
});
