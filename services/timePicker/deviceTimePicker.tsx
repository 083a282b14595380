import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TimePicker, TimePickerProps } from './timePicker';

// The native pickers take an instant. In UTC no time is skipped, and outdated zone rules on the
// phone cannot shift it.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function convertToDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function convertToTime(date: Date): string {
  return date.toISOString().slice(11, 16);
}

function openDialog({ time, locale, onChange }: TimePickerProps): void {
  DateTimePickerAndroid.open({
    ...PICKER_OPTIONS,
    is24Hour: locale === 'fr',
    value: convertToDate(time),
    onValueChange: (_event, date) => onChange(convertToTime(date)),
  });
}

function Wheel({ time, locale, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      display="spinner"
      locale={`${locale}-CA`}
      value={convertToDate(time)}
      onValueChange={(_event, date) => onChange(convertToTime(date))}
    />
  );
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'wheel', Wheel };
