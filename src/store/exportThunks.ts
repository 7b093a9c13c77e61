import type { TypedCall } from '../api/apiClient';
import { createLocalError } from '../api/errors';
import { downloadFile } from '../api/fileRequests';
import { selectIsContentHidden } from './lock/lockSlice';
import type { AppThunk } from './rootReducer';

/** Downloads the file that `call` requests, and opens the share sheet with it. */
export function downloadAndShareFile(call: TypedCall<unknown>): AppThunk {
  return async (_dispatch, getState, { engine: { api }, services }) => {
    const scope = api.getCurrentScope();
    const file = await downloadFile(api, scope, call);
    // The share sheet would open above the lock screen, for whoever holds the phone.
    if (
      selectIsContentHidden(getState()) ||
      api.getCurrentScope().uid !== scope.uid
    ) {
      throw createLocalError(
        'export_interrupted',
        'App was locked, hidden or signed out when the download finished',
      );
    }
    try {
      await services.sharing.shareFile(file);
    } catch (error) {
      services.crashReporter.reportError(error);
      throw createLocalError(
        'share_failed',
        `File could not be shared: mimeType=${file.mimeType}`,
      );
    }
  };
}
