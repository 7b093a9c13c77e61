import { useTranslation } from 'react-i18next';

/** Returns a function that formats metres as `48 m` or `2.1 km`. */
export function useDistanceFormat(): (distanceM: number) => string {
  const { t } = useTranslation('exceptions');
  return function formatDistance(distanceM) {
    return Math.round(distanceM) < 1000
      ? t('distance.meters', { value: Math.round(distanceM) })
      : t('distance.kilometers', { value: Math.round(distanceM / 100) / 10 });
  };
}
