import { Pill, PillGroup } from './Pill';
import type { Option } from './types';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice among a few short options. */
export function FilterChips<Value>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <PillGroup>
      {options.map(option => (
        <Pill
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillGroup>
  );
}
