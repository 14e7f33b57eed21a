import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { SimulatorPanel } from './SimulatorPanel';
import { colorsByScheme, radii, spacing } from '../../src/theme';
import type { Simulator } from '../simulator/simulator';

// public/index.html repeats both sizes.
const PHONE_SIZE = { width: 390, height: 844 };
/** A phone in landscape is wide enough for two columns, but below this height. */
const MIN_WIDE_WINDOW = { width: 840, height: 560 };

interface SimulatorLayoutProps {
  simulator: Simulator;
  children: ReactNode;
}

/** Both layouts have the same element tree, so that resizing the window does not remount the app. */
export function SimulatorLayout({ simulator, children }: SimulatorLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WINDOW.width && height >= MIN_WIDE_WINDOW.height;
  const styles = isWide ? wideStyles : narrowStyles;

  return (
    <SafeAreaProvider>
      <View style={styles.window}>
        <View style={styles.app}>{children}</View>
        <SafeAreaView
          role="complementary"
          aria-label="Simulator"
          edges={isWide ? [] : ['left', 'right', 'bottom']}
          style={styles.panel}
        >
          <SimulatorPanel simulator={simulator} isCollapsible={!isWide} />
        </SafeAreaView>
      </View>
    </SafeAreaProvider>
  );
}

const colors = colorsByScheme.dark;

const wideColumn = {
  boxSizing: 'content-box',
  width: PHONE_SIZE.width,
  height: '100%',
  maxHeight: PHONE_SIZE.height,
  overflow: 'hidden',
  borderRadius: radii.xl,
  borderWidth: 1,
  borderColor: colors.primaryOutline,
  backgroundColor: colors.background,
} as const;

const wideStyles = StyleSheet.create({
  window: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
    backgroundColor: colors.outline,
  },
  app: wideColumn,
  panel: { ...wideColumn, boxSizing: 'border-box', paddingTop: spacing.md },
});

const narrowStyles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.background },
  app: { flex: 1, overflow: 'hidden' },
  panel: { maxHeight: '40%', borderTopWidth: 1, borderColor: colors.primaryOutline },
});
