import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useExternalApps } from '../../../hooks/useExternalApps';

export function DirectionsButton({ address }: { address: string }) {
  const { t } = useTranslation('charting');
  const { openDirections } = useExternalApps();
  return (
    <Button
      variant="secondary"
      icon={Navigation}
      label={t('visit.directions')}
      onPress={() => openDirections(address)}
    />
  );
}
