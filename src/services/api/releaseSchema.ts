import Joi from 'joi';

import type { FirmwareRelease } from '../../types/firmware';
import { MODEL_CODES } from '../../types/scooter';

const MAX_IMAGE_BYTES = 4 * 1024 * 1024;

export const releaseSchema = Joi.object<FirmwareRelease, true>({
  modelCode: Joi.string().valid(...MODEL_CODES),
  // Nine digits per component keep `beginUpdate` within one packet.
  version: Joi.string().pattern(/^\d{1,9}\.\d{1,9}\.\d{1,9}$/),
  notes: Joi.string().allow(''),
  fileUrl: Joi.string().uri({ scheme: ['http', 'https'] }),
  sizeBytes: Joi.number().integer().min(1).max(MAX_IMAGE_BYTES),
  sha256: Joi.string().pattern(/^[0-9a-f]{64}$/),
});
