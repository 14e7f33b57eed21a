import { useCallback, useSyncExternalStore } from 'react';

import type { SimulatedScooter } from '../simulator/SimulatedScooter';

export function useScooterValue<Value>(
  scooter: SimulatedScooter,
  selectValue: (scooter: SimulatedScooter) => Value,
): Value {
  const subscribe = useCallback((listener: () => void) => scooter.onChange(listener), [scooter]);
  return useSyncExternalStore(subscribe, () => selectValue(scooter));
}
