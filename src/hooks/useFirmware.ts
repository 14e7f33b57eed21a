import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from './useAppContext';
import { useSessionState } from './useSession';
import {
  evaluatePreconditions,
  type PreconditionStatuses,
} from '../services/firmware/preconditions';
import { selectIsLive } from '../services/scooter/sessionState';
import type { FirmwareState } from '../stores/firmwareStore';

export function useFirmwareState<T>(selector: (state: FirmwareState) => T): T {
  return useStore(useStores().firmwareStore, selector);
}

export function usePreconditionStatuses(): PreconditionStatuses {
  const phoneBatteryPct = useFirmwareState((state) => state.phoneBatteryPct);
  return useSessionState(
    useShallow((state) =>
      evaluatePreconditions(selectIsLive(state) ? state.telemetry : null, phoneBatteryPct),
    ),
  );
}
