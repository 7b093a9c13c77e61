import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useAppSelector } from '../../../store/hooks';
import { selectOrganisation } from '../../../store/session/sessionSlice';

/** Renders nothing if the organisation has no phone number. */
export function CallOfficeButton() {
  const { t } = useTranslation('charting');
  const { openDialer } = useExternalApps();
  const officePhone = useAppSelector(selectOrganisation)?.officePhone;
  return officePhone ? (
    <Button
      variant="secondary"
      icon={Phone}
      label={t('today.callOffice')}
      onPress={() => openDialer(officePhone)}
    />
  ) : null;
}
