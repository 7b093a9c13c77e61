import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../../components/OptionRow';
import type { Schemas } from '../../../../types/api';

interface LocationTypeOptionProps {
  value: Schemas['LocationType'];
  onChange(value: Schemas['LocationType']): void;
}

export function LocationTypeOption({
  value,
  onChange,
}: LocationTypeOptionProps) {
  const { t } = useTranslation('charting');
  return (
    <OptionRow
      role="checkbox"
      label={t('clock.awayFromHome')}
      isSelected={value === 'community'}
      onPress={() => onChange(value === 'home' ? 'community' : 'home')}
    />
  );
}
