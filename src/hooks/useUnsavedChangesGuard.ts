import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';

/** Asks before the screen closes with unsaved input. Call the returned function after a save, before leaving. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await dialogs.requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
