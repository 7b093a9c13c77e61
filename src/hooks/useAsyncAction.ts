import { useRef, useState } from 'react';
import { convertToFailure } from '../api/errors';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { showToast } from '../store/toastSlice';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns `action` guarded against double taps, and whether it is running.
 * A failure goes to `onError`, or else to an error toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): [(...actionArguments: Arguments) => Promise<void>, boolean] {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  const { getErrorMessage } = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // Several taps can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    if (convertToFailure(error).code === 'unknown') {
      crashReporter.reportError(error);
    }
    if (onError) {
      onError(error);
    } else {
      dispatch(showToast({ text: getErrorMessage(error), isError: true }));
    }
  }

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      handleError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
