const BATTERY_TYPES = {
  'Li-ion 36 V 10 Ah': { cellCount: 10, capacityAh: 10 },
  'Li-ion 48 V 15 Ah': { cellCount: 13, capacityAh: 15 },
  'Li-ion 48 V 20 Ah': { cellCount: 13, capacityAh: 20 },
  'Li-ion 52 V 18 Ah': { cellCount: 14, capacityAh: 18 },
};

export type BatteryType = keyof typeof BATTERY_TYPES;

const EMPTY_CELL_VOLTAGE_V = 3.15;
const FULL_CELL_VOLTAGE_V = 4.2;

export function getVoltageV(batteryType: BatteryType, batteryPct: number): number {
  const cellVoltageV =
    EMPTY_CELL_VOLTAGE_V + ((FULL_CELL_VOLTAGE_V - EMPTY_CELL_VOLTAGE_V) * batteryPct) / 100;
  return cellVoltageV * BATTERY_TYPES[batteryType].cellCount;
}

/** `consumedAh` is negative during regenerative braking. */
export function getRemainingPct(
  batteryType: BatteryType,
  batteryPct: number,
  consumedAh: number,
): number {
  const consumedPct = (consumedAh / BATTERY_TYPES[batteryType].capacityAh) * 100;
  return Math.min(100, Math.max(0, batteryPct - consumedPct));
}
