import type { Command } from './commands';
import type { SettingName } from './sessionState';
import type { ScooterSettings } from '../../types/scooter';

/** The command that writes `settings[name]`, or `null` if the scooter does not support it. */
export function createSettingCommand(name: SettingName, settings: ScooterSettings): Command | null {
  switch (name) {
    case 'maxSpeedKmh':
      return { op: 'maxSpeed', v: settings.maxSpeedKmh };
    case 'throttleLevel':
    case 'brakeLevel': {
      const { throttleLevel: throttle, brakeLevel: brake } = settings;
      return throttle === null || brake === null ? null : { op: 'tune', throttle, brake };
    }
    case 'indicatorSound':
    case 'zeroStart': {
      const on = settings[name];
      return on === null ? null : { op: name, on };
    }
  }
}

/** The settings that become `null` when the scooter answers a write with `UNSUPPORTED`. */
export const UNSUPPORTED_SETTINGS: Record<SettingName, Partial<ScooterSettings>> = {
  maxSpeedKmh: {},
  throttleLevel: { throttleLevel: null, brakeLevel: null },
  brakeLevel: { throttleLevel: null, brakeLevel: null },
  indicatorSound: { indicatorSound: null },
  zeroStart: { zeroStart: null },
};
