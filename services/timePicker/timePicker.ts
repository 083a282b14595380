import type { Locale } from '@nordet/core/locale/locale';
import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** "HH:mm". */
  time: string;
  locale: Locale;
  onChange(time: string): void;
}

/** Android has a complete dialog. iOS has only a wheel, which the app puts in a sheet. */
export type TimePicker =
  | { presentation: 'dialog'; openDialog(props: TimePickerProps): void }
  | { presentation: 'wheel'; Wheel: ComponentType<TimePickerProps> };
