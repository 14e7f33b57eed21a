import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DashboardScreen } from './DashboardScreen';
import { ScanScreen } from './ScanScreen';
import { useStores } from '../hooks/useAppContext';
import { useActiveScooter } from '../hooks/useSession';
import { selectIsPermissionMissing } from '../stores/bluetoothStore';

/** The start route: the selected scooter's Dashboard, otherwise Scan. */
export function HomeScreen(): ReactElement {
  const scooter = useActiveScooter();
  const isPermissionMissing = useStore(useStores().bluetoothStore, selectIsPermissionMissing);

  if (!scooter || isPermissionMissing) return <ScanScreen isStartRoute />;
  return <DashboardScreen key={scooter.id} scooter={scooter} />;
}
