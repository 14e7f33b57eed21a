import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldError } from './FieldError';
import { SheetOpeningContext } from './Sheet';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { fontFamilies, radii, sizes, spacing, typography } from '../../theme';

interface TextFieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string | null;
}

export function TextField({
  label,
  onChange,
  error,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const enclosingSheet = useBottomSheetInternal(true);
  const isSheetOpening = use(SheetOpeningContext);
  const inputRef = useRef<TextInput>(null);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  // Focusing a field that is still off screen would scroll its ancestors to reveal it.
  useEffect(() => {
    if (autoFocus && !isSheetOpening) inputRef.current?.focus();
  }, [autoFocus, isSheetOpening]);

  // A sheet avoids the keyboard only while it has a target. This is the library's documented
  // integration for a custom input.
  function setFocusTarget(target: number | undefined): void {
    setIsFocused(target !== undefined);
    enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="captionStrong" color="foregroundSecondary">
        {label}
      </Text>
      <TextInput
        ref={inputRef}
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.link}
        onChangeText={onChange}
        onFocus={(event) => setFocusTarget(event.nativeEvent.target)}
        onBlur={() => setFocusTarget(undefined)}
        style={[
          styles.input,
          {
            color: colors.foreground,
            backgroundColor: colors.background,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.medium,
    fontSize: typography.headline.fontSize,
  },
});
