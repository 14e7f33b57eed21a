import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { BatteryCard } from '../components/dashboard/BatteryCard';
import { DashboardBanner } from '../components/dashboard/DashboardBanner';
import { DashboardEffects } from '../components/dashboard/DashboardEffects';
import { DashboardHeader } from '../components/dashboard/DashboardHeader';
import { LockButton } from '../components/dashboard/LockButton';
import { SpeedGauge } from '../components/dashboard/SpeedGauge';
import { TelemetryTiles } from '../components/dashboard/TelemetryTiles';
import { RangeReadout } from '../components/rides/RangeReadout';
import { Screen } from '../components/ui';
import { spacing } from '../theme';
import type { Scooter } from '../types/scooter';

/** Below this window height, divided by the font scale, a banner on top could hide the battery. */
const MIN_HEIGHT_FOR_TOP_BANNER = 640;

interface DashboardLayoutProps {
  scooter: Scooter;
  width: number;
  height: number;
}

export function DashboardScreen({ scooter }: { scooter: Scooter }): ReactElement {
  const [frame, setFrame] = useState(useSafeAreaFrame());

  function updateFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0) setFrame(layout);
  }

  return (
    <View onLayout={updateFrame} style={styles.screen}>
      <DashboardEffects />
      <DashboardLayout scooter={scooter} width={frame.width} height={frame.height} />
    </View>
  );
}

function DashboardLayout({ scooter, width, height }: DashboardLayoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const header = <DashboardHeader nickname={scooter.nickname} />;
  const gauge = <SpeedGauge maxSpeedKmh={scooter.maxSpeedRange.max} />;
  const battery = (
    <BatteryCard>
      <RangeReadout />
    </BatteryCard>
  );

  if (width > height) {
    return (
      <Screen isScrollable={false} isFullWidth>
        <View style={styles.columns}>
          <View style={styles.column}>
            {header}
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.values}>
              {gauge}
              <DashboardBanner />
            </ScrollView>
          </View>
          <View style={[styles.column, styles.valuesColumn]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.values}>
              {battery}
              <TelemetryTiles />
            </ScrollView>
            <LockButton size="regular" />
          </View>
        </View>
      </Screen>
    );
  }

  const isBannerOnTop = height / fontScale >= MIN_HEIGHT_FOR_TOP_BANNER;
  return (
    <Screen isScrollable={false} footer={<LockButton size="large" />}>
      {header}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.values}>
        {isBannerOnTop && <DashboardBanner />}
        {gauge}
        {battery}
        {!isBannerOnTop && <DashboardBanner />}
        <TelemetryTiles />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  valuesColumn: { paddingTop: spacing.md },
  values: { flexGrow: 1, gap: spacing.sm },
});
