import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStylesHook, usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText, useInputTextStyle } from './AppText';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

/** A labelled input with its error below it. */
export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const textStyle = useInputTextStyle({ variant: 'label', weight: 'regular' });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="cardLabel" style={styles.label}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          textStyle,
          styles.input,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...inputProps}
      />
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  label: { marginHorizontal: 6 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: SPACING.gutter,
    borderWidth: 1.5,
    borderColor: palette.track,
    backgroundColor: palette.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
