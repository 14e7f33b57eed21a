import Joi from 'joi';

export const FACTORY_CODE = '888888';

export const accessCodeSchema = Joi.string().pattern(/^\d{6}$/);

export interface CodeChange {
  currentCode: string;
  newCode: string;
  repeatedCode: string;
}

export type CodeFieldError = 'invalidFormat' | 'sameAsCurrent' | 'factoryCode' | 'mismatch';
export type CodeChangeErrors = Partial<Record<keyof CodeChange, CodeFieldError>>;

export function isValidAccessCode(code: string): boolean {
  return accessCodeSchema.validate(code).error === undefined;
}

/** Returns an entry for each invalid field. */
export function validateCodeChange(change: CodeChange): CodeChangeErrors {
  const { currentCode, newCode, repeatedCode } = change;
  const errors: CodeChangeErrors = {};

  if (!isValidAccessCode(currentCode)) errors.currentCode = 'invalidFormat';

  if (!isValidAccessCode(newCode)) errors.newCode = 'invalidFormat';
  else if (newCode === FACTORY_CODE) errors.newCode = 'factoryCode';
  else if (newCode === currentCode) errors.newCode = 'sameAsCurrent';

  if (repeatedCode !== newCode) errors.repeatedCode = 'mismatch';
  return errors;
}
