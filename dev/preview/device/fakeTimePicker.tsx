import type { CSSProperties, ReactNode } from 'react';

import type { TimePicker, TimePickerProps } from '../../../services/timePicker/timePicker';

const INPUT_STYLE: CSSProperties = {
  margin: '48px 0',
  border: 0,
  background: 'none',
  font: '600 32px system-ui, sans-serif',
};

function TimeInput({ time, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={time}
      // The value is empty while a field is incomplete.
      onChange={({ target }) => onChange(target.value || time)}
      style={INPUT_STYLE}
    />
  );
}

/** The browser's time input, in place of the iOS wheel. */
export const fakeTimePicker: TimePicker = { presentation: 'wheel', Wheel: TimeInput };
