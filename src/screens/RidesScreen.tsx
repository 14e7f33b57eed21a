import type { ReactElement } from 'react';

import { RideList } from '../components/rides/RideList';
import { RideOptionsButton } from '../components/rides/RideOptionsButton';
import { RideRecoveryActions } from '../components/rides/RideRecoveryActions';
import { EmptyState, Screen, Spinner } from '../components/ui';
import { useRideHistory } from '../hooks/useRideHistory';
import { useActiveScooter } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';
import type { Scooter } from '../types/scooter';

export function RidesScreen(): ReactElement | null {
  const scooter = useActiveScooter();
  return scooter && <ScooterRides scooter={scooter} />;
}

function ScooterRides({ scooter }: { scooter: Scooter }): ReactElement {
  const { list, loadFailure } = useTranslations().rides;
  const { history, refreshHistory, loadNextPage } = useRideHistory(scooter.id);

  const hasRides = history.status === 'loaded' && history.rides.length > 0;
  const headerProps = {
    title: list.title,
    headerAction: <RideOptionsButton scooter={scooter} hasRides={hasRides} />,
  };

  if (history.status === 'failed') {
    return (
      <Screen
        {...headerProps}
        footer={<RideRecoveryActions onRetry={() => void refreshHistory()} />}
      >
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={loadFailure.title}
          message={loadFailure.message}
        />
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} isScrollable={false}>
      {history.status === 'loading' ? (
        <Spinner size="large" />
      ) : (
        <RideList
          rides={history.rides}
          weekTotals={history.weekTotals}
          onEndReached={() => void loadNextPage()}
        />
      )}
    </Screen>
  );
}
