import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';

export function AlertBell() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('title')}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
