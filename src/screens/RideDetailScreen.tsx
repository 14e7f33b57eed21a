import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { DeletionSheet } from '../components/rides/DeletionSheet';
import { DistanceOnlyDetails } from '../components/rides/DistanceOnlyDetails';
import { MeasuredRideDetails } from '../components/rides/MeasuredRideDetails';
import { Button, EmptyState, IconButton, Screen, Spinner } from '../components/ui';
import { useStores } from '../hooks/useAppContext';
import { useFormatter } from '../hooks/useFormatter';
import { useRide } from '../hooks/useRide';
import { useActiveScooter } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';
import type { Ride } from '../services/rides/ride';

function showRideList(): void {
  router.dismissTo('/rides');
}

/** The route parameter `rideId` is the ride's `startedAt`. */
export function RideDetailScreen(): ReactElement {
  const { common, rides } = useTranslations();
  const { detail, loadFailure } = rides;
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { result, retryLoad } = useRide(Number(rideId));

  switch (result.status) {
    case 'loaded':
      return <LoadedRide ride={result.ride} />;
    case 'loading':
      return (
        <Screen title={detail.title}>
          <Spinner size="large" />
        </Screen>
      );
    case 'missing':
      return (
        <Screen
          title={detail.title}
          footer={<Button label={detail.showRides} onPress={showRideList} />}
        >
          <EmptyState
            icon="search-outline"
            title={detail.missingTitle}
            message={detail.missingMessage}
          />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={detail.title} footer={<Button label={common.retry} onPress={retryLoad} />}>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={detail.loadFailedTitle}
            message={loadFailure.message}
          />
        </Screen>
      );
  }
}

function LoadedRide({ ride }: { ride: Ride }): ReactElement {
  const { detail, deletion } = useTranslations().rides;
  const { formatDay, formatDayWithTime } = useFormatter();
  const { ridesStore } = useStores();
  const scooter = useActiveScooter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function deleteRide(): Promise<void> {
    if (scooter) await ridesStore.getState().deleteRide(scooter.id, ride.startedAt);
    showRideList();
  }

  return (
    <Screen
      title={ride.measurements ? formatDayWithTime(ride.startedAt) : formatDay(ride.startedAt)}
      headerAction={
        <IconButton
          icon="trash-outline"
          label={detail.delete}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {ride.measurements ? (
        <MeasuredRideDetails ride={ride} measurements={ride.measurements} />
      ) : (
        <DistanceOnlyDetails ride={ride} />
      )}
      <DeletionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={detail.deleteTitle}
        message={detail.deleteMessage}
        successMessage={deletion.rideDeleted}
        onDelete={deleteRide}
      />
    </Screen>
  );
}
