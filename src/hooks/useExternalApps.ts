import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../store/toastSlice';

/** Opens the phone's map app or dialler, and tells the user if there is none. */
export function useExternalApps() {
  const { t } = useTranslation('charting');
  const { externalApps } = useServices();
  const dispatch = useAppDispatch();
  const showError = (text: string) =>
    dispatch(showToast({ text, isError: true }));
  return {
    openDirections: (address: string) =>
      externalApps
        .openDirections(address)
        .catch(() => showError(t('visit.noMapApp'))),
    openDialer: (phoneNumber: string) =>
      externalApps
        .openDialer(phoneNumber)
        .catch(() => showError(t('visit.noPhoneApp', { phoneNumber }))),
  };
}
