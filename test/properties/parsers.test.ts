import fc from 'fast-check';

import { decodeAck } from '../../src/services/firmware/packetCodec';
import { decodeReply } from '../../src/services/scooter/commands';
import { parseLocalName } from '../../src/services/scooter/localName';
import { decodeTelemetryFrame } from '../../src/services/scooter/telemetryFrame';
import { PROPERTY_OPTIONS } from '../propertyOptions';

// Besides random lengths, the lengths and the syntax that get past each parser's first check.
const bytesArbitrary = fc.oneof(
  fc.uint8Array({ maxLength: 244, size: 'max' }),
  fc.uint8Array({ minLength: 5, maxLength: 5 }),
  fc.uint8Array({ minLength: 20, maxLength: 20 }),
  fc.json().map((json) => Buffer.from(json)),
  fc.string().map((suffix) => Buffer.from(`VD-${suffix}`)),
);

test.each([
  ['frame', decodeTelemetryFrame],
  ['reply', (bytes: Uint8Array) => decodeReply({ op: 'getDeviceInfo' }, bytes)],
  ['acknowledgement', decodeAck],
  ['advertisement', (bytes: Uint8Array) => parseLocalName(Buffer.from(bytes).toString())],
])('the %s parser returns an object or null for arbitrary bytes', (_description, parseBytes) => {
  fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(typeof parseBytes(bytes)).toBe('object');
    }),
    PROPERTY_OPTIONS,
  );
});
