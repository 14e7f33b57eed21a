import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { fontFamilies, spacing } from '../../theme';

const CELL_COUNT = 6;
const MASK_CHARACTER = '●';
const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 55;

interface CodeInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Zero to six digits. */
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  /** The cells shake whenever this changes to another message. */
  error?: string | null;
  disabled?: boolean;
  /** Takes the focus on mount, and again whenever the field stops being disabled. */
  autoFocus?: boolean;
  ref?: RefObject<TextInput | null>;
}

/** Returns the digits of `text`. A whole code pasted after `previousValue` replaces it. */
function extractDigits(text: string, previousValue: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const appendedDigits = digits.slice(previousValue.length);
  return appendedDigits.length === CELL_COUNT ? appendedDigits : digits;
}

/**
 * The masked six-digit field. The library's cells are read-only, because on their own they keep
 * one digit of a paste, accept letters and throw on Backspace after a skipped cell. One
 * transparent input covers them and takes all editing, so a screen reader also finds one field.
 */
export function CodeInput({
  label,
  isLabelHidden = false,
  value,
  onChange,
  onSubmit,
  error,
  disabled = false,
  autoFocus = false,
  ref,
}: CodeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { common } = useTranslations();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const [isFocused, setIsFocused] = useState(false);
  const [isPasteTooLong, setIsPasteTooLong] = useState(false);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const errorMessage = isPasteTooLong ? common.tooManyDigits(CELL_COUNT) : error;

  useEffect(() => {
    if (autoFocus && !disabled) inputRef.current?.focus();
  }, [autoFocus, disabled, inputRef]);

  useEffect(() => {
    if (errorMessage) {
      const steps = SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS }));
      shakeOffset.set(withSequence(...steps));
    }
  }, [errorMessage, shakeOffset]);

  function handleChangeText(text: string): void {
    const digits = extractDigits(text, value);
    const isPaste = digits.length > value.length + 1;
    setIsPasteTooLong(isPaste && digits.length > CELL_COUNT);
    if (digits.length <= CELL_COUNT && digits !== value) onChange(digits);
  }

  const activeIndex = isFocused && !disabled ? Math.min(value.length, CELL_COUNT - 1) : null;
  const activeColor = errorMessage ? colors.danger : colors.primary;
  const inactiveColor = errorMessage ? colors.dangerOutline : colors.outline;
  const borderColors = Array.from({ length: CELL_COUNT }, (_, index) =>
    index === activeIndex ? activeColor : inactiveColor,
  );
  const cellStyle = { ...CELL_STYLE, color: colors.foreground, backgroundColor: colors.surface };

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="foregroundSecondary">
          {label}
        </Text>
      )}
      <Animated.View style={[disabled && styles.disabled, shakeStyle]}>
        <View aria-hidden style={styles.cells}>
          <OTPTextView
            // The library reads `defaultValue` on mount only, and `setValue` moves the focus.
            key={value.length}
            defaultValue={MASK_CHARACTER.repeat(value.length)}
            inputCount={CELL_COUNT}
            disabled
            tabIndex={-1}
            allowFontScaling={false}
            tintColor={borderColors}
            offTintColor={borderColors}
            containerStyle={styles.cellRow}
            textInputStyle={cellStyle}
          />
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-disabled={disabled}
          accessibilityHint={common.enteredDigits(value.length, CELL_COUNT)}
          value={value}
          editable={!disabled}
          autoFocus={autoFocus && !disabled}
          secureTextEntry
          autoComplete="off"
          keyboardType="number-pad"
          keyboardAppearance={scheme}
          disableFullscreenUI
          onChangeText={handleChangeText}
          onSubmitEditing={() => onSubmit?.()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Animated.View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const CELL_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 60,
  margin: 0,
  borderRadius: 14,
  borderWidth: 2,
  borderBottomWidth: 2,
  fontFamily: fontFamilies.medium,
  fontSize: 15,
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { pointerEvents: 'none' },
  cellRow: { gap: spacing.sm },
  // iOS sends no touches to a view with opacity 0. At font size 1, every tap lands after the text.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
  disabled: { opacity: 0.45 },
});
