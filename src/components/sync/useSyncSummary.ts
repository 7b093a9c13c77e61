import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import {
  selectFailedCount,
  selectPendingCount,
} from '../../store/sync/queueSelectors';
import {
  selectIsReachable,
  selectIsSendDelayed,
} from '../../store/sync/syncSlice';
import type { Tone } from '../../theme/tokens';
import type { IconSource } from '../Icon';

interface SyncSummary {
  title: string;
  icon: IconSource;
  tone: Tone;
  /** False with empty queues, and during the moment that an online write takes. */
  needsAttention: boolean;
}

/** Describes both queues in one line. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation('sync');
  const isReachable = useAppSelector(selectIsReachable);
  const isSendDelayed = useAppSelector(selectIsSendDelayed);
  const pendingCount = useAppSelector(selectPendingCount);
  const failedCount = useAppSelector(selectFailedCount);

  const isWaiting = pendingCount > 0 && (!isReachable || isSendDelayed);
  const pendingTitle = t(isReachable ? 'banner.sending' : 'banner.pending', {
    count: pendingCount,
  });

  if (failedCount > 0) {
    const failedTitle = t('banner.failed', { count: failedCount });
    return {
      title: isWaiting ? `${failedTitle}\n${pendingTitle}` : failedTitle,
      icon: CircleAlert,
      tone: 'error',
      needsAttention: true,
    };
  }
  if (pendingCount > 0) {
    return {
      title: pendingTitle,
      icon: isReachable ? CloudUpload : CloudOff,
      tone: isReachable ? 'info' : 'warning',
      needsAttention: isWaiting,
    };
  }
  return {
    title: t('status.allSent'),
    icon: CloudCheck,
    tone: 'success',
    needsAttention: false,
  };
}
