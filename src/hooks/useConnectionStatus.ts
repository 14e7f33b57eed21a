import { useStore } from 'zustand';

import { useStores } from './useAppContext';
import { useSessionState } from './useSession';
import type { ConnectionState } from '../services/scooter/sessionState';

/** `stale`: the connection is open but delivers no frames. */
export type DisplayedConnectionStatus = ConnectionState['status'] | 'stale';

export function useConnectionStatus(): DisplayedConnectionStatus {
  const { bluetoothStore } = useStores();
  const isCheckingBluetooth = useStore(
    bluetoothStore,
    (state) => state.availability === 'checking',
  );
  const status = useSessionState(({ connection, isTelemetryLive }) =>
    connection.status === 'connected' && !isTelemetryLive ? 'stale' : connection.status,
  );
  return isCheckingBluetooth ? 'connecting' : status;
}
