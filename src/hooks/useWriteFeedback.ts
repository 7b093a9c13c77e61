import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../store/toastSlice';

/** Returns a function that tells the user whether a form's write was saved or is waiting in the queue. */
export function useWriteFeedback(): (
  result: { isQueued: boolean },
  savedText: string,
) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return function showWriteResult({ isQueued }, savedText) {
    dispatch(showToast({ text: isQueued ? t('writeQueued') : savedText }));
  };
}
