import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import {
  EARLY_CLOCK_IN_LIMIT_MS,
  getDisplayStatus,
} from '../../../domain/clockRules';
import { getLocalDate } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../store/hooks';
import { selectTimeZone } from '../../../store/session/sessionSlice';
import { selectAgendaVisits } from '../../../store/sync/agendaSelectors';
import type { Visit } from '../../../types/api';

function needsWorkToday(
  visit: Visit,
  nowMs: number,
  timeZone: string,
): boolean {
  const status = getDisplayStatus(visit, nowMs);
  if (status === 'scheduled') {
    const earliestClockInMs =
      Date.parse(visit.scheduledStart) - EARLY_CLOCK_IN_LIMIT_MS;
    return (
      getLocalDate(earliestClockInMs, timeZone) <= getLocalDate(nowMs, timeZone)
    );
  }
  return ['late', 'in_progress', 'returned'].includes(status);
}

/** Reads the cached agenda, so that a manager who covers a shift finds it without a connection. */
export function OwnVisitsCard() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const timeZone = useAppSelector(selectTimeZone);
  const visits = useAppSelector(selectAgendaVisits).filter(visit =>
    needsWorkToday(visit, nowMs, timeZone),
  );
  if (visits.length === 0) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={House}
        tone="info"
        title={t('ownVisits.title')}
        detail={t('ownVisits.detail', { count: visits.length })}
        onPress={() => navigation.navigate('MyVisits')}
      />
    </Card>
  );
}
