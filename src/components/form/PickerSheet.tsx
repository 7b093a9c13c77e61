import type { PickerSheetProps } from '../../services/types';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

export function PickerSheet({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps) {
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      actionBar={<Button label={confirmLabel} onPress={onConfirm} />}
    >
      {children}
    </BottomSheet>
  );
}
