import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { VisitSyncChip } from '../../../components/sync/VisitSyncChip';
import { Typography } from '../../../components/Typography';
import { VisitCard } from '../../../components/VisitCard';
import { isVisitUnstarted } from '../../../domain/chartRules';
import { getLocalDate } from '../../../domain/time';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServiceName } from '../../../hooks/useServiceName';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeZone } from '../../../store/session/sessionSlice';
import { selectAgendaPatient } from '../../../store/sync/agendaSelectors';
import type { Visit } from '../../../types/api';
import { ClockInButton } from '../visit/clock/ClockInButton';
import { useClockInWindow } from '../visit/clock/useClockInWindow';
import { DirectionsButton } from '../visit/DirectionsButton';

function TodayVisitCardContent({
  visit,
  onOpen,
}: {
  visit: Visit;
  onOpen(visitId: string): void;
}) {
  const { t } = useTranslation('charting');
  const getServiceName = useServiceName();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useCurrentDate();
  const address = useAppSelector(
    state => selectAgendaPatient(state, visit.patientId)?.address,
  );
  const { windowState, opensAtMessage } = useClockInWindow(visit);
  const isUnstarted = isVisitUnstarted(visit);
  const { status } = visit;
  const openVisit = () => onOpen(visit.id);

  return (
    <VisitCard
      visit={visit}
      detail={address ?? getServiceName(visit.serviceTypeName)}
      showsDate={getLocalDate(visit.scheduledStart, timeZone) !== today}
      flags={
        isUnstarted || status === 'returned'
          ? []
          : [<VisitSyncChip key="sync" visitId={visit.id} />]
      }
      actionLabel={t(
        status === 'in_progress' || status === 'returned'
          ? `today.action.${status}`
          : 'today.action.view',
      )}
      onPress={openVisit}
    >
      {isUnstarted && windowState === 'too_early' && (
        <Typography variant="caption">{opensAtMessage}</Typography>
      )}
      {isUnstarted && windowState === 'open' && (
        <ButtonRow>
          {address ? <DirectionsButton address={address} /> : null}
          <ClockInButton visit={visit} onClockedIn={openVisit} />
        </ButtonRow>
      )}
    </VisitCard>
  );
}

/** Today stays mounted under a chart, where each tap changes one visit. */
export const TodayVisitCard = memo(TodayVisitCardContent);
