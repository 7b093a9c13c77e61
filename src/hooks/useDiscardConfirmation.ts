import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';

/** Returns a function that asks whether to discard unsaved input, and resolves to the answer. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return function confirmDiscard() {
    return dialogs.requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  };
}
