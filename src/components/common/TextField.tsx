import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  trailing,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.control;
  const borderColor = errorMessage ? colors.onDangerContainer : validBorderColor;
  const helperText = errorMessage ?? hint;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={helperText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textPlaceholder}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {helperText !== undefined && (
        <AppText
          aria-live="polite"
          variant="detail"
          color={errorMessage ? 'onDangerContainer' : 'textSecondary'}
          style={styles.helperText}
        >
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 14,
    fontSize: 16,
  },
  helperText: { marginBottom: spacing.xs },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
