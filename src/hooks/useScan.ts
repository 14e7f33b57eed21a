import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from './useAppContext';
import { scanForScooters, type ScanState } from '../services/scooter/scooterScan';
import type { Unsubscribe } from '../types/subscription';

const INITIAL_STATE: ScanState = { status: 'scanning', scooters: [] };

/** Scans while the screen has the focus and the app is in the foreground. */
export function useScan(): ScanState {
  const { scooterLink, appLifecycle } = useServices();
  const [state, setState] = useState(INITIAL_STATE);

  useFocusEffect(
    useCallback(() => {
      let stopScan: Unsubscribe | null = null;

      function setScanning(isScanning: boolean): void {
        stopScan?.();
        if (isScanning) setState(INITIAL_STATE);
        stopScan = isScanning ? scanForScooters(scooterLink, setState) : null;
      }

      setScanning(appLifecycle.isInForeground());
      const unsubscribe = appLifecycle.subscribe(setScanning);
      return () => {
        unsubscribe();
        setScanning(false);
      };
    }, [scooterLink, appLifecycle]),
  );

  return state;
}
