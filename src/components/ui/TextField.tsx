import { useState, type ComponentRef, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, useTheme } from '../../theme';
import { Field, useInputStyles, type FieldProps } from './Field';

interface Props extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  onBlur?: () => void;
}

export function TextField({ label, hint, error, onBlur, ...inputProps }: Props) {
  const { colors, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.brand}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          inputStyles.input,
          styles.text,
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
          { color: colors.textPrimary },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fontFamilies.regular, fontSize: 16 },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
});
