import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetCountContext } from './SheetHost';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { radii, sizes, spacing } from '../../theme';

/** True inside a sheet until its opening animation has ended. */
export const SheetOpeningContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called when the rider dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  /**
   * Mounted only while the sheet is open, so their state starts fresh each time. They render in a
   * portal, one commit late: keep the state of a text field in a child, not in the sheet's parent.
   */
  children: ReactNode;
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

/** After this unmounts, the portal keeps its last content until the closing animation ends. */
function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const modalRef = useRef<BottomSheetModal>(null);
  const isClosingRef = useRef(false);
  const [isOpening, setIsOpening] = useState(true);
  const setOpenSheetCount = use(SheetCountContext);
  const navigation = use(NavigationContext);

  useAnnouncement(title);
  // The portal is above the navigator, so the sheet would cover a screen that opens by itself.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isClosingRef.current = false;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isClosingRef.current = true;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    if (!isClosingRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => setIsOpening(false)}
      onDismiss={handleDismiss}
      style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          // Blocks a second tap on a button during the closing animation.
          onStartShouldSetResponderCapture={() => isClosingRef.current}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
        >
          {title !== undefined && (
            <Text role="heading" variant="title">
              {title}
            </Text>
          )}
          <SheetOpeningContext value={isOpening}>{children}</SheetOpeningContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={common.dismiss}
      accessibilityHint={common.dismissHint}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    />
  );
}

function Handle(): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.outlineStrong }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
  },
  content: { gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.md },
});
