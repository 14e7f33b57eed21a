import Joi from 'joi';

import { deviceInfoFields, scooterSettingsFields } from './scooterSchemas';
import type { DeviceInfo, ScooterSettings } from '../../types/scooter';
import { parseJson } from '../../utils/parseJson';

export type Command =
  | { op: 'auth'; code: string }
  | { op: 'lock'; on: boolean }
  | { op: 'maxSpeed'; v: number }
  | { op: 'tune'; throttle: number; brake: number }
  | { op: 'indicatorSound'; on: boolean }
  | { op: 'zeroStart'; on: boolean }
  | { op: 'setCode'; old: string; new: string }
  | { op: 'getDeviceInfo' }
  | { op: 'getSettings' }
  | { op: 'beginUpdate'; version: string; sizeBytes: number; sha256: string }
  | { op: 'commitUpdate' };

const SCOOTER_ERROR_CODES = [
  'BAD_CODE',
  'MOVING',
  'UNSUPPORTED',
  'RANGE',
  'NOT_LOCKED',
  'LOW_BATTERY',
  'BAD_IMAGE',
] as const;

export type ScooterErrorCode = (typeof SCOOTER_ERROR_CODES)[number];

interface ReplyPayloads {
  getDeviceInfo: DeviceInfo;
  getSettings: ScooterSettings;
  beginUpdate: { offset: number; windowBytes: number };
}

type ReplyPayload<Op> = Op extends keyof ReplyPayloads ? ReplyPayloads[Op] : unknown;

export type Reply<C extends Command> =
  ({ ok: true } & ReplyPayload<C['op']>) | { ok: false; err: ScooterErrorCode };

function createReplySchema(payloadFields: Joi.SchemaMap = {}): Joi.Schema {
  return Joi.alternatives(
    Joi.object({ ok: Joi.valid(true), ...payloadFields }),
    Joi.object({ ok: Joi.valid(false), err: Joi.valid(...SCOOTER_ERROR_CODES) }),
  );
}

const EMPTY_REPLY_SCHEMA = createReplySchema();
const PAYLOAD_REPLY_SCHEMAS: Partial<Record<Command['op'], Joi.Schema>> = {
  getDeviceInfo: createReplySchema(deviceInfoFields),
  getSettings: createReplySchema(scooterSettingsFields),
  beginUpdate: createReplySchema({
    offset: Joi.number().integer().min(0),
    windowBytes: Joi.number().integer().positive(),
  }),
};

export function encodeCommand(command: Command): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(command));
}

/** Returns `null` unless `bytes` hold a valid reply to `command`. */
export function decodeReply<C extends Command>(command: C, bytes: Uint8Array): Reply<C> | null {
  const schema = PAYLOAD_REPLY_SCHEMAS[command.op] ?? EMPTY_REPLY_SCHEMA;
  return parseJson<Reply<C>>(new TextDecoder().decode(bytes), schema);
}
