import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslations } from '../../hooks/useTranslations';
import type { RideSummary } from '../../services/rides/ride';
import { Banner, Card, ListGroup, ListRow, MeasurementText, Text } from '../ui';

export function DistanceOnlyDetails({ ride }: { ride: RideSummary }): ReactElement {
  const { detail, list } = useTranslations().rides;
  const { formatDayWithTime, formatDistance } = useFormatter();

  return (
    <>
      <Card>
        <Text variant="caption" color="foregroundSecondary">
          {detail.distance}
        </Text>
        <MeasurementText measurement={formatDistance(ride.distanceM / 1000)} variant="display" />
      </Card>
      <ListGroup>
        <ListRow title={detail.riddenAfter} value={formatDayWithTime(ride.startedAt)} />
        <ListRow title={detail.riddenBefore} value={formatDayWithTime(ride.endedAt)} />
      </ListGroup>
      <Banner
        icon="unlink-outline"
        title={list.distanceOnly}
        message={detail.distanceOnlyMessage}
      />
    </>
  );
}
