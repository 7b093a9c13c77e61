import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/types';
import type { SeriesScope } from '../../../types/routes/schedule';

export function useSeriesScopeOptions(): Option<SeriesScope>[] {
  const { t } = useTranslation('schedule');
  return [
    { value: 'single', label: t('scope.single') },
    { value: 'following', label: t('scope.following') },
  ];
}
