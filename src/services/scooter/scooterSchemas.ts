import Joi from 'joi';

import { MODEL_CODES } from '../../types/scooter';

export const SPEED_LIMIT_STEP_KMH = 5;
export const RESPONSE_LEVELS = [1, 2, 3, 4, 5] as const;

/** Bounds the number of ticks on the gauge and the slider. */
const MAX_SPEED_LIMIT_KMH = 200;

const speedSchema = Joi.number().integer().min(0).max(MAX_SPEED_LIMIT_KMH);
const speedBoundSchema = speedSchema.multiple(SPEED_LIMIT_STEP_KMH);

// These fields are validated in the scooter's replies and again in stored records.

export const deviceInfoFields = {
  modelCode: Joi.valid(...MODEL_CODES),
  firmwareVersion: Joi.string(),
  batteryType: Joi.string(),
  maxSpeedRange: Joi.object({
    min: speedBoundSchema,
    max: speedBoundSchema.positive().min(Joi.ref('min')),
  }),
};

export const scooterSettingsFields = {
  maxSpeedKmh: speedSchema,
  throttleLevel: Joi.valid(...RESPONSE_LEVELS, null),
  brakeLevel: Joi.valid(...RESPONSE_LEVELS, null),
  indicatorSound: Joi.boolean().allow(null),
  zeroStart: Joi.boolean().allow(null),
};
