import type { JSX } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export default function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): JSX.Element {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
