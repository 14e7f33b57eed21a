import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import {
  getAverageSpeedKmh,
  getBatteryUsedPct,
  getDurationMs,
  getEnergyWhPerKm,
  type Ride,
  type RideMeasurements,
} from '../../services/rides/ride';
import { spacing } from '../../theme';
import { Banner, StatRow, StatTile } from '../ui';
import { RideChart } from './RideChart';

/** A shorter unmeasured distance is below the precision of the displayed figures. */
const MIN_REPORTED_GAP_M = 100;

interface MeasuredRideDetailsProps {
  ride: Ride;
  measurements: RideMeasurements;
}

export function MeasuredRideDetails({
  ride,
  measurements,
}: MeasuredRideDetailsProps): ReactElement {
  const { detail } = useTranslations().rides;
  const formatter = useFormatter();
  const { formatDistance, formatDuration, formatPercent, formatSpeed } = formatter;

  const { topSpeedKmh, startBatteryPct, endBatteryPct, measuredDistanceM } = measurements;
  const distance = formatDistance(ride.distanceM / 1000);
  const energy = formatter.formatEnergy(measurements.energyWh);
  const energyPerDistance = formatter.formatEnergyPerDistance(getEnergyWhPerKm(measurements));

  return (
    <>
      <View style={styles.tiles}>
        <StatRow>
          <StatTile icon="navigate-outline" label={detail.distance} measurement={distance} />
          <StatTile
            icon="time-outline"
            label={detail.duration}
            measurement={formatDuration(getDurationMs(ride))}
          />
          <StatTile
            icon="speedometer-outline"
            label={detail.averageSpeed}
            measurement={formatSpeed(getAverageSpeedKmh(ride))}
          />
        </StatRow>
        <StatRow>
          <StatTile
            icon="battery-half-outline"
            label={detail.batteryUsed}
            measurement={formatPercent(getBatteryUsedPct(measurements))}
          />
          <StatTile icon="flash-outline" label={detail.energy} measurement={energy} />
          <StatTile
            icon="leaf-outline"
            label={detail.energyPerDistance(distance.unit)}
            measurement={{ ...energyPerDistance, unit: energy.unit }}
          />
        </StatRow>
      </View>
      <RideChart
        title={detail.speed}
        summary={detail.topSpeed(toText(formatSpeed(topSpeedKmh)))}
        color="link"
        ride={ride}
        getValue={(sample) => formatter.convertSpeed(sample.speedKmh)}
        axisValues={[0, formatter.convertSpeed(topSpeedKmh)]}
      />
      <RideChart
        title={detail.battery}
        summary={detail.batteryChange(
          toText(formatPercent(startBatteryPct)),
          toText(formatPercent(endBatteryPct)),
        )}
        color="success"
        ride={ride}
        getValue={(sample) => sample.batteryPct}
        axisValues={[startBatteryPct, endBatteryPct]}
      />
      {ride.distanceM - measuredDistanceM >= MIN_REPORTED_GAP_M && (
        <Banner
          icon="unlink-outline"
          title={detail.gapTitle}
          message={detail.gapMessage(toText(formatDistance(measuredDistanceM / 1000)))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
});
