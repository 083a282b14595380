import type { ReactNode } from 'react';

export interface Option<Value> {
  label: string;
  value: Value;
}

interface PickerProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Values are plain JSON data, so equal values serialize equally. */
function findOptionIndex<Value>(options: Option<Value>[], value: Value | undefined): number {
  return options.findIndex((option) => JSON.stringify(option.value) === JSON.stringify(value));
}

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactNode {
  const selectedIndex = findOptionIndex(options, value);
  return (
    <div role="group" aria-label={label} className="segments">
      {options.map((option, index) => (
        <button
          key={option.label}
          aria-pressed={index === selectedIndex}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}

export function MenuPicker<Value>({
  label,
  options,
  value,
  onChange,
}: PickerProps<Value>): ReactNode {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <select
      aria-label={label}
      value={findOptionIndex(options, value)}
      onChange={(event) => selectOption(Number(event.target.value))}
    >
      <option value={-1} hidden>
        Other
      </option>
      {options.map((option, index) => (
        <option key={option.label} value={index}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
