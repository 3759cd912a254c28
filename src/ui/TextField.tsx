import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useInputFocusTarget } from './focus/useFocusTarget';
import { Text } from './Text';
import { useColors } from './theme';
import { FONTS, RADII, SIZES, SPACING } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  /** `code` shows large, widely spaced characters. */
  variant?: 'text' | 'code';
}

export function TextField({
  label,
  errorMessage,
  variant = 'text',
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const { isFocused, inputProps } = useInputFocusTarget('field');
  const validColor = isFocused ? colors.text : colors.outline;
  const borderColor = errorMessage === undefined ? validColor : colors.danger;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="body" style={styles.caption}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.text}
        {...inputProps}
        style={[
          styles.input,
          styles[variant],
          { color: colors.text, backgroundColor: colors.card, borderColor },
          isFocused && [styles.focused, { outlineColor: borderColor }],
        ]}
        {...props}
      />
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="assertive" color="danger" style={styles.caption}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: SIZES.button + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  text: { fontFamily: FONTS.regular, fontSize: 17 },
  code: { fontFamily: FONTS.semiBold, fontSize: 26, letterSpacing: 6 },
});
