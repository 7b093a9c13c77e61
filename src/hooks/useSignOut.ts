import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session/sessionThunks';
import { useAsyncAction } from './useAsyncAction';
import { useUnsentCount } from './useUnsentCount';

/** Returns a function that asks for confirmation, with the number of unsent items, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation(['account', 'common']);
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const unsentCount = useUnsentCount();

  const [confirmSignOut] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsent', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  });
  return confirmSignOut;
}
