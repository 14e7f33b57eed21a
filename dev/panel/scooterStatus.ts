import type { SimulatedScooter } from '../simulator/SimulatedScooter';

export function getScooterStatus({ state, isRiding, isConnected }: SimulatedScooter): string {
  if (!state.isPoweredOn) return 'Off';
  if (state.locked) return 'Locked';
  if (state.batteryPct === 0) return 'Empty';
  if (isRiding) return 'Riding';
  return isConnected ? 'Connected' : 'Nearby';
}
