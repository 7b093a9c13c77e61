import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useExternalApps } from '../../../hooks/useExternalApps';

interface CallCaregiverButtonProps {
  label: string;
  name: string;
  phoneNumber: string;
  variant?: 'secondary';
}

export function CallCaregiverButton({
  label,
  name,
  phoneNumber,
  variant,
}: CallCaregiverButtonProps) {
  const { t } = useTranslation('dashboard');
  const { openDialer } = useExternalApps();
  return (
    <Button
      variant={variant}
      icon={Phone}
      label={label}
      accessibilityLabel={t('callLabel', { name })}
      onPress={() => openDialer(phoneNumber)}
    />
  );
}
