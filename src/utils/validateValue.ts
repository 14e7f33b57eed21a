import type Joi from 'joi';

const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  convert: false,
  presence: 'required',
  stripUnknown: true,
};

/** Returns `value` without unknown keys, or `null` if it does not match `schema`. */
export function validateValue<T>(value: unknown, schema: Joi.Schema<T>): T | null {
  const result = schema.validate(value, VALIDATION_OPTIONS);
  return result.error ? null : result.value;
}
