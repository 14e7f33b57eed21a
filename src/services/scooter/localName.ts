import { MODEL_CODES, type ModelCode } from '../../types/scooter';

const LOCAL_NAME_PATTERN = /^VD-([A-Za-z]+)-([0-9A-Fa-f]{4})$/;

export interface AdvertisedIdentity {
  modelCode: ModelCode;
  /** Four hexadecimal digits of the serial number. */
  serial: string;
}

/** Returns `null` unless `localName` has the form `VD-<modelCode>-<serial>`. */
export function parseLocalName(localName: string | null): AdvertisedIdentity | null {
  const [, advertisedModel, serial] = LOCAL_NAME_PATTERN.exec(localName ?? '') ?? [];
  const modelCode = MODEL_CODES.find((code) => code === advertisedModel);
  return modelCode && serial ? { modelCode, serial: serial.toUpperCase() } : null;
}
