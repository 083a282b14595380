import { applyCodeInput } from '@nordet/core/account/codeInput';
import { CODE_LENGTH } from '@nordet/core/account/signIn';
import { useRef, type ReactNode } from 'react';
import type { TextInputChangeEvent, TextInputKeyPressEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook, usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { useTextStyle } from '../components/AppText';

/** Replaces the library's limit of one character, which truncates a pasted or autofilled code. */
const MAX_CELL_TEXT_LENGTH = 500;

interface CodeFieldProps {
  /** The last value passed to `onChange`. Remount the field to empty it. */
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const palette = usePalette();
  const { color, fontFamily, fontSize } = useTextStyle({ variant: 'title', maxScale: 1.2 });
  const cellStyle = { ...styles.cell, color, fontFamily, fontSize };
  const inputRef = useRef<OtpTextInput>(null);
  const borderColors = isInvalid
    ? palette.danger
    : Array.from({ length: CODE_LENGTH }, (_, index) =>
        index === code.length ? palette.accent : palette.divider,
      );

  function replaceCode(newCode: string): void {
    inputRef.current?.setValue(newCode);
    onChange(newCode);
  }

  function handleCellChange(text: string, index: number): void {
    if (index === code.length && /^\d$/.test(text)) {
      onChange(code + text);
    } else {
      replaceCode(applyCodeInput(code, index, text));
    }
  }

  /** The library reports no text that has spaces or punctuation, such as a pasted "123 456". */
  function handleDiscardedText({ nativeEvent: { text } }: TextInputChangeEvent): void {
    const pastedCode = applyCodeInput('', 0, text);
    if (/[^\da-z]/i.test(text) && pastedCode.length === CODE_LENGTH) {
      replaceCode(pastedCode);
    }
  }

  /** Replaces the library's handler, which throws if the previous cell was never filled. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Backspace') {
      event.preventDefault();
      replaceCode(code.slice(0, -1));
    }
  }

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label={t('signIn.code.label', { length: CODE_LENGTH })}
      inputCount={CODE_LENGTH}
      maxLength={MAX_CELL_TEXT_LENGTH}
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      allowFontScaling={false}
      caretHidden
      tintColor={borderColors}
      offTintColor={borderColors}
      containerStyle={styles.cells}
      textInputStyle={cellStyle}
      handleCellTextChange={handleCellChange}
      onChange={handleDiscardedText}
      onKeyPress={handleKeyPress}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  cells: { gap: 6 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 62,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: SPACING.gutter,
    backgroundColor: palette.surface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
