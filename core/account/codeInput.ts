import { CODE_LENGTH } from './signIn';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Returns `code` after the cell at `index` receives `text`, whether typed, pasted or autofilled. */
export function applyCodeInput(code: string, index: number, text: string): string {
  const digits = text.match(WHOLE_CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '');
  // A code pasted into a filled cell follows that cell's digit.
  return digits.length >= CODE_LENGTH
    ? digits.slice(-CODE_LENGTH)
    : (code.slice(0, index) + digits).slice(0, CODE_LENGTH);
}
