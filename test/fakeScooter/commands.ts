import { compare, validateStrict } from 'compare-versions';

import type { FirmwareImage, FirmwareReceiver } from './FirmwareReceiver';
import type { FakeScooterState, StateChanges } from './scooterState';

const MAX_LOCK_SPEED_KMH = 3;
const MIN_UPDATE_BATTERY_PCT = 50;
const MAX_IMAGE_BYTES = 4 * 1024 * 1024;

export type ScooterErrorCode =
  'BAD_CODE' | 'MOVING' | 'UNSUPPORTED' | 'RANGE' | 'NOT_LOCKED' | 'LOW_BATTERY' | 'BAD_IMAGE';

export interface ReceivedCommand {
  /** `invalid` if the packet is not a JSON object with an `op` string. */
  op: string;
  [parameter: string]: unknown;
}

export type Reply = { ok: true; [field: string]: unknown } | { ok: false; err: ScooterErrorCode };

export interface CommandResult {
  reply: Reply;
  changes?: StateChanges;
  imageToInstall?: FirmwareImage;
}

type CommandHandler = (
  command: ReceivedCommand,
  state: FakeScooterState,
  firmwareReceiver: FirmwareReceiver,
) => CommandResult;

function acceptCommand(changes?: StateChanges): CommandResult {
  return { reply: { ok: true }, changes };
}

function rejectCommand(err: ScooterErrorCode): CommandResult {
  return { reply: { ok: false, err } };
}

function isIntegerInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
}

function matchesPattern(value: unknown, pattern: RegExp): value is string {
  return typeof value === 'string' && pattern.test(value);
}

function isNewerVersion(value: unknown, installedVersion: string): value is string {
  return (
    typeof value === 'string' && validateStrict(value) && compare(value, installedVersion, '>')
  );
}

function createToggleHandler(setting: 'indicatorSound' | 'zeroStart'): CommandHandler {
  return ({ on }, state) => {
    if (state[setting] === null) return rejectCommand('UNSUPPORTED');
    if (state.speedKmh > 0) return rejectCommand('MOVING');
    return typeof on === 'boolean' ? acceptCommand({ [setting]: on }) : rejectCommand('RANGE');
  };
}

const HANDLERS = new Map(
  Object.entries<CommandHandler>({
    auth: ({ code }, state) => (code === state.code ? acceptCommand() : rejectCommand('BAD_CODE')),

    lock({ on }, state) {
      if (typeof on !== 'boolean') return rejectCommand('RANGE');
      if (on && state.speedKmh > MAX_LOCK_SPEED_KMH) return rejectCommand('MOVING');
      return acceptCommand({ locked: on });
    },

    maxSpeed({ v }, { speedKmh, maxSpeedRange: { min, max } }) {
      if (speedKmh > 0) return rejectCommand('MOVING');
      if (!isIntegerInRange(v, min, max) || v % 5 !== 0) return rejectCommand('RANGE');
      return acceptCommand({ maxSpeedKmh: v });
    },

    tune({ throttle, brake }, { throttleLevel, brakeLevel, speedKmh }) {
      if (throttleLevel === null || brakeLevel === null) return rejectCommand('UNSUPPORTED');
      if (speedKmh > 0) return rejectCommand('MOVING');
      return isIntegerInRange(throttle, 1, 5) && isIntegerInRange(brake, 1, 5)
        ? acceptCommand({ throttleLevel: throttle, brakeLevel: brake })
        : rejectCommand('RANGE');
    },

    indicatorSound: createToggleHandler('indicatorSound'),

    zeroStart: createToggleHandler('zeroStart'),

    setCode({ old: oldCode, new: newCode }, state) {
      if (oldCode !== state.code) return rejectCommand('BAD_CODE');
      if (!matchesPattern(newCode, /^\d{6}$/)) return rejectCommand('RANGE');
      return acceptCommand({ code: newCode });
    },

    getDeviceInfo: (_command, { modelCode, firmwareVersion, batteryType, maxSpeedRange }) => ({
      reply: { ok: true, modelCode, firmwareVersion, batteryType, maxSpeedRange },
    }),

    getSettings(_command, { maxSpeedKmh, throttleLevel, brakeLevel, indicatorSound, zeroStart }) {
      const settings = { maxSpeedKmh, throttleLevel, brakeLevel, indicatorSound, zeroStart };
      return { reply: { ok: true, ...settings } };
    },

    beginUpdate({ version, sizeBytes, sha256 }, state, firmwareReceiver) {
      if (state.modelCode === 'standard') return rejectCommand('UNSUPPORTED');
      if (state.speedKmh > 0) return rejectCommand('MOVING');
      if (!state.locked) return rejectCommand('NOT_LOCKED');
      if (Math.round(state.batteryPct) < MIN_UPDATE_BATTERY_PCT) {
        return rejectCommand('LOW_BATTERY');
      }
      if (
        !isNewerVersion(version, state.firmwareVersion) ||
        !isIntegerInRange(sizeBytes, 1, MAX_IMAGE_BYTES) ||
        !matchesPattern(sha256, /^[0-9a-f]{64}$/)
      ) {
        return rejectCommand('RANGE');
      }
      const transfer = firmwareReceiver.beginUpdate({ version, sizeBytes, sha256 });
      return { reply: { ok: true, ...transfer } };
    },

    commitUpdate(_command, state, firmwareReceiver) {
      if (state.modelCode === 'standard') return rejectCommand('UNSUPPORTED');
      const imageToInstall = firmwareReceiver.commitUpdate();
      return imageToInstall ? { reply: { ok: true }, imageToInstall } : rejectCommand('BAD_IMAGE');
    },
  }),
);

export function parseCommand(packet: Uint8Array): ReceivedCommand {
  try {
    const command = JSON.parse(new TextDecoder().decode(packet));
    return typeof command.op === 'string' ? command : { op: 'invalid' };
  } catch {
    return { op: 'invalid' };
  }
}

export const executeCommand: CommandHandler = (command, state, firmwareReceiver) =>
  HANDLERS.get(command.op)?.(command, state, firmwareReceiver) ?? rejectCommand('UNSUPPORTED');
