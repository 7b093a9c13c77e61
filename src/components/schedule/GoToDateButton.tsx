import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsContentHidden } from '../../store/lock/lockSlice';
import { Touchable } from '../Touchable';

interface GoToDateButtonProps {
  selectedDate: string;
  /** What a screen reader announces as the current selection. */
  valueText: string;
  onSelect(localDate: string): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that opens the date picker. */
export function GoToDateButton({
  selectedDate,
  valueText,
  onSelect,
  style,
  children,
}: GoToDateButtonProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { DatePicker } = useServices();
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('week.goToDate')}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        {children}
      </Touchable>
      {isOpen && !isContentHidden && (
        <DatePicker
          mode="date"
          title={t('week.goToDate')}
          value={selectedDate}
          confirmLabel={t('common:actions.done')}
          cancelLabel={t('common:actions.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={localDate => {
            setIsOpen(false);
            onSelect(localDate);
          }}
        />
      )}
    </>
  );
}
