import type Joi from 'joi';

import { validateValue } from './validateValue';

/** Returns `null` if `json` is malformed or does not match `schema`. */
export function parseJson<T>(json: string, schema: Joi.Schema<T>): T | null {
  try {
    return validateValue(JSON.parse(json), schema);
  } catch {
    return null;
  }
}
