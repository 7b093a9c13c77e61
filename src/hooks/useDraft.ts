import { type SetStateAction, useCallback, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deleteDraft, readDraft, saveDraft } from '../store/sync/draftThunks';
import { showToast } from '../store/toastSlice';
import { useErrorMessage } from './useErrorMessage';

/**
 * Like `useState`, for JSON values that must survive navigation, the lock and a killed app.
 * `name` must be a valid file name. The third element deletes the draft and its unqueued photos.
 */
export function useDraft<Value>(
  name: string,
  initialValue: Value,
): [Value, (change: SetStateAction<Value>) => void, () => Promise<void>] {
  const dispatch = useAppDispatch();
  const { getErrorMessage } = useErrorMessage();
  const [defaultValue] = useState(initialValue);
  const storedValue = useAppSelector(
    state => state.sync.drafts[name] as Value | undefined,
  );
  // With a full disk every keystroke fails, and one message is enough.
  const hasFailedRef = useRef(false);

  const reportWrite = useCallback(
    async (write: Promise<void>): Promise<void> => {
      try {
        await write;
        hasFailedRef.current = false;
      } catch (error) {
        if (!hasFailedRef.current) {
          dispatch(showToast({ text: getErrorMessage(error), isError: true }));
        }
        hasFailedRef.current = true;
      }
    },
    [dispatch, getErrorMessage],
  );

  const setDraft = useCallback(
    (change: SetStateAction<Value>): void => {
      const value =
        change instanceof Function
          ? change(dispatch(readDraft<Value>(name)) ?? defaultValue)
          : change;
      reportWrite(dispatch(saveDraft(name, value)));
    },
    [defaultValue, dispatch, name, reportWrite],
  );

  const discardDraft = useCallback(
    () => reportWrite(dispatch(deleteDraft(name))),
    [dispatch, name, reportWrite],
  );

  return [storedValue ?? defaultValue, setDraft, discardDraft];
}
