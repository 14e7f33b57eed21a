import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScanBlockedView } from '../components/scan/ScanBlockedView';
import { ScanLayout } from '../components/scan/ScanLayout';
import { ScanningView } from '../components/scan/ScanningView';
import { ScanStatus } from '../components/scan/ScanStatus';
import { useStores } from '../hooks/useAppContext';

export function ScanScreen({ isStartRoute = false }: { isStartRoute?: boolean }): ReactElement {
  const { bluetoothStore, sessionStore } = useStores();
  const availability = useStore(bluetoothStore, (state) => state.availability);
  const [scanKey, setScanKey] = useState(0);
  const restartScan = (): void => setScanKey(scanKey + 1);

  // Going back during a connect returns to the previous scooter.
  useEffect(() => {
    if (!isStartRoute) return sessionStore.getState().cancelLogin;
  }, [isStartRoute, sessionStore]);

  if (availability === 'checking') {
    return (
      <ScanLayout isStartRoute={isStartRoute}>
        <ScanStatus isEmpty={false} />
      </ScanLayout>
    );
  }
  if (availability === 'ready') {
    return <ScanningView key={scanKey} isStartRoute={isStartRoute} onRestartScan={restartScan} />;
  }
  return (
    <ScanBlockedView
      blocker={availability}
      isStartRoute={isStartRoute}
      onRestartScan={restartScan}
    />
  );
}
