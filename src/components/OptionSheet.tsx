import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';
import type { Option } from './types';

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
  onClose(): void;
}

/** One choice from a short list. Selecting closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {options.map(option => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => {
            onSelect(option.value);
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
