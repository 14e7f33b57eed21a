import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { NearbyScooterRow } from './NearbyScooterRow';
import { ScanBlockedView } from './ScanBlockedView';
import { ScanLayout } from './ScanLayout';
import { ScanStatus } from './ScanStatus';
import { useStores } from '../../hooks/useAppContext';
import { useScan } from '../../hooks/useScan';
import { useTranslations } from '../../hooks/useTranslations';
import { isConnectFailure, type ConnectFailure } from '../../services/scooter/openConnection';
import type { NearbyScooter } from '../../services/scooter/scooterScan';
import { Banner, Section } from '../ui';

interface PendingSelection {
  scooterId: string;
  /** A connected scooter stops advertising, so the list is frozen during the attempt. */
  listedScooters: NearbyScooter[];
}

interface ScanningViewProps {
  isStartRoute: boolean;
  onRestartScan: () => void;
}

export function ScanningView(props: ScanningViewProps): ReactElement {
  const { scan, connection } = useTranslations();
  const { sessionStore, savedScootersStore } = useStores();
  const navigation = useNavigation();
  const savedScooters = useStore(savedScootersStore, (state) => state.scooters);
  const scanState = useScan();
  const [selection, setSelection] = useState<PendingSelection | null>(null);
  const [failure, setFailure] = useState<ConnectFailure | null>(null);

  if (scanState.status === 'failed') {
    const blocker = scanState.errorKind === 'locationOff' ? 'locationOff' : 'scanFailed';
    return <ScanBlockedView blocker={blocker} {...props} />;
  }
  const listedScooters =
    selection?.listedScooters ?? (scanState.status === 'scanning' ? scanState.scooters : []);

  async function selectScooter(scooter: NearbyScooter): Promise<void> {
    const ownSelection = { scooterId: scooter.id, listedScooters };
    setFailure(null);
    setSelection(ownSelection);
    const outcome = await sessionStore.getState().selectNearbyScooter(scooter);
    setSelection((current) => (current === ownSelection ? null : current));

    if (outcome.status === 'disconnected' && isConnectFailure(outcome.reason)) {
      setFailure(outcome.reason);
    } else if (outcome.status === 'connected' && !props.isStartRoute && navigation.isFocused()) {
      router.dismissTo('/');
    }
  }

  return (
    <ScanLayout
      isStartRoute={props.isStartRoute}
      notice={
        failure && (
          <Banner
            isAnnounced
            tone="danger"
            icon="alert-circle-outline"
            {...connection.failures[failure]}
          />
        )
      }
    >
      <ScanStatus isEmpty={scanState.status === 'empty' && !selection} />
      {listedScooters.length > 0 && (
        <Section title={scan.nearby}>
          {listedScooters.map((scooter) => (
            <NearbyScooterRow
              key={scooter.id}
              scooter={scooter}
              nickname={savedScooters.find(({ id }) => id === scooter.id)?.nickname}
              isConnecting={scooter.id === selection?.scooterId}
              onPress={() => void selectScooter(scooter)}
            />
          ))}
        </Section>
      )}
    </ScanLayout>
  );
}
