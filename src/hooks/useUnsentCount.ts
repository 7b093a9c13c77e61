import { useAppSelector } from '../store/hooks';
import {
  selectFailedCount,
  selectPendingCount,
} from '../store/sync/queueSelectors';

/** Returns the number of queued items that the server does not have, whether pending or failed. */
export function useUnsentCount(): number {
  return useAppSelector(selectPendingCount) + useAppSelector(selectFailedCount);
}
