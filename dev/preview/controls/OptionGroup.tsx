import type { ReactElement } from 'react';

interface OptionGroupProps<Value extends string> {
  legend: string;
  labels: Record<Value, string>;
  value?: Value;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  legend,
  labels,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <fieldset>
      <legend>{legend}</legend>
      {(Object.keys(labels) as Value[]).map(option => (
        <button
          key={option}
          type="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {labels[option]}
        </button>
      ))}
    </fieldset>
  );
}
