import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectAgendaVisit } from '../../store/sync/agendaSelectors';
import { selectVisitSyncState } from '../../store/sync/queueSelectors';
import {
  selectIsReachable,
  selectIsSendDelayed,
} from '../../store/sync/syncSlice';
import { StatusChip } from '../StatusChip';

const CHIP_PROPS = {
  received: { tone: 'success', icon: CloudCheck },
  sending: { tone: 'neutral', icon: CloudUpload },
  pending: { tone: 'warning', icon: CloudOff },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

function selectChipState(
  state: RootState,
  visitId: string,
): keyof typeof CHIP_PROPS | null {
  const syncState = selectVisitSyncState(state, visitId);
  if (syncState === 'received') {
    return selectAgendaVisit(state, visitId)?.evvEvents.length
      ? syncState
      : null;
  }
  const isSending = selectIsReachable(state) && !selectIsSendDelayed(state);
  return syncState === 'pending' && isSending ? 'sending' : syncState;
}

/** Says whether the office has the visit's work. Renders nothing before there is any. */
export function VisitSyncChip({ visitId }: { visitId: string }) {
  const { t } = useTranslation('sync');
  const chipState = useAppSelector(state => selectChipState(state, visitId));
  return (
    chipState && (
      <StatusChip label={t(`chip.${chipState}`)} {...CHIP_PROPS[chipState]} />
    )
  );
}
