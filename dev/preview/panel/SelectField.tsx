import { type ReactElement, useId } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onSelect: (value: Value) => void;
}

export function SelectField<Value>(props: SelectFieldProps<Value>): ReactElement {
  const { label, value, options, onSelect } = props;
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={options.find((option) => option.value === value)?.label}
        onChange={({ target }) => {
          const option = options[target.selectedIndex];
          if (option) {
            onSelect(option.value);
          }
        }}
      >
        {options.map((option) => (
          <option key={option.label}>{option.label}</option>
        ))}
      </select>
    </div>
  );
}
