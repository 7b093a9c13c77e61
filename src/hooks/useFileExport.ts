import { useState } from 'react';
import type { TypedCall } from '../api/apiClient';
import { downloadAndShareFile } from '../store/exportThunks';
import { useAppDispatch } from '../store/hooks';
import { useAsyncAction } from './useAsyncAction';
import { useErrorMessage } from './useErrorMessage';

export interface FileExport {
  /** Downloads the file and opens the share sheet. It does nothing while an export runs, and never rejects. */
  exportFile(call: TypedCall<unknown>): Promise<void>;
  isExporting: boolean;
  /** Why the last export failed, in the user's words. */
  errorMessage: string | undefined;
  clearError(): void;
}

/** `onSettled` runs after each attempt: the server can record an export that the phone then fails to share. */
export function useFileExport(
  onSettled?: (isShared: boolean) => void,
): FileExport {
  const dispatch = useAppDispatch();
  const { getErrorMessage } = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();

  function clearError(): void {
    setErrorMessage(undefined);
  }

  const [exportFile, isExporting] = useAsyncAction(
    async (call: TypedCall<unknown>) => {
      clearError();
      await dispatch(downloadAndShareFile(call));
      onSettled?.(true);
    },
    error => {
      setErrorMessage(getErrorMessage(error));
      onSettled?.(false);
    },
  );

  return { exportFile, isExporting, errorMessage, clearError };
}
