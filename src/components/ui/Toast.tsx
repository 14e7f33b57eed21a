import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner } from './Banner';
import type { IconName } from './Icon';
import { ThemeProvider } from '../../contexts/ThemeContext';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing, type Tone } from '../../theme';
import { announceMessage } from '../../utils/announceMessage';

const MIN_VISIBILITY_MS = 4000;
const VISIBILITY_MS_PER_CHARACTER = 70;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

type ToastTone = Exclude<Tone, 'neutral'>;

const TONE_ICONS: Record<ToastTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface ToastContent {
  tone: ToastTone;
  message: string;
}

/** A toast takes the opposite colour scheme, so that it stands out from the banners of a screen. */
function ToastBanner({ tone, message }: ToastContent): ReactElement {
  const { scheme } = useTheme();

  return (
    <ThemeProvider preference={scheme === 'dark' ? 'light' : 'dark'}>
      <View style={styles.shadow}>
        <Banner tone={tone} icon={TONE_ICONS[tone]} title={message} />
      </View>
    </ThemeProvider>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps the last toast mounted off screen.
  themed: ({ props, isVisible }: ToastConfigParams<Partial<ToastContent>>) =>
    props.tone && props.message ? (
      <View aria-hidden={!isVisible} style={[styles.container, !isVisible && styles.hidden]}>
        <ToastBanner tone={props.tone} message={props.message} />
      </View>
    ) : null,
};

/** Replaces the visible toast, and has the screen reader speak `message`. */
export function showToast({ tone, message }: ToastContent): void {
  Toast.show({
    props: { tone, message },
    visibilityTime: Math.max(MIN_VISIBILITY_MS, message.length * VISIBILITY_MS_PER_CHARACTER),
  });
  announceMessage(message);
}

/** Mounted once, after the sheet provider. Toasts appear below the header, clear of its buttons. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      type="themed"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: sizes.maxContentWidth, paddingHorizontal: spacing.lg },
  hidden: { pointerEvents: 'none' },
  shadow: { borderRadius: radii.lg, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' },
});
