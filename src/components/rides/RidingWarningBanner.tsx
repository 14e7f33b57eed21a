import { useNavigation } from 'expo-router';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useStores } from '../../hooks/useAppContext';
import { useTranslations } from '../../hooks/useTranslations';
import type { RidingWarning } from '../../services/rides/warningDetector';
import { PRESSED_OPACITY, sizes, spacing } from '../../theme';
import { announceMessage } from '../../utils/announceMessage';
import { Banner, Icon, showToast } from '../ui';

export function RidingWarningBanner({ warning }: { warning: RidingWarning }): ReactElement {
  const { warnings } = useTranslations().rides;
  const { warningStore } = useStores();
  const navigation = useNavigation();

  const banners: Record<RidingWarning, ComponentProps<typeof Banner>> = {
    controllerHot: {
      tone: 'danger',
      icon: 'thermometer-outline',
      title: warnings.controllerHotTitle,
      message: warnings.controllerHotMessage,
    },
    batteryCritical: {
      tone: 'danger',
      icon: 'battery-dead-outline',
      title: warnings.batteryCriticalTitle,
      message: warnings.batteryCriticalMessage,
    },
    batteryLow: {
      tone: 'warning',
      icon: 'battery-half-outline',
      title: warnings.batteryLowTitle,
      message: warnings.batteryLowMessage,
    },
  };
  const { title } = banners[warning];

  // While another screen covers this banner, a toast explains the haptic pulse.
  useEffect(() => {
    if (navigation.isFocused()) announceMessage(title);
    else showToast({ tone: 'warning', message: title });
  }, [navigation, title]);

  return (
    <Banner
      {...banners[warning]}
      trailing={
        <Pressable
          role="button"
          aria-label={warnings.dismiss}
          onPress={() => warningStore.getState().dismissWarning(warning)}
          style={({ pressed }) => [styles.dismissButton, pressed && styles.pressed]}
        >
          <Icon name="close" size={22} color="foregroundSecondary" />
        </Pressable>
      }
    />
  );
}

const styles = StyleSheet.create({
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
