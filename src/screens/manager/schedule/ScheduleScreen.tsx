import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ExceptionChips } from '../../../components/evv/ExceptionChips';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { useSelectedDate } from '../../../components/schedule/useSelectedDate';
import {
  FULL_DAY_FORMAT,
  WeekStrip,
} from '../../../components/schedule/WeekStrip';
import { VisitCard } from '../../../components/VisitCard';
import { listOpenExceptions } from '../../../domain/exceptionActions';
import { getDayBounds } from '../../../domain/schedule';
import { getLocalDate } from '../../../domain/time';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useListInactiveAssigneesQuery } from '../../../store/api/scheduleApi';
import { useListVisitsInfiniteQuery } from '../../../store/api/visitsApi';
import type { VisitSummary } from '../../../types/api';
import type { SchedulePerson } from '../../../types/routes/schedule';
import { getPersonIds, PersonFilter } from './PersonFilter';

export function ScheduleScreen() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatCalendarDate, timeZone } = useDateFormat();
  const [date, setDate] = useSelectedDate();
  const [person, setPerson] = useState<SchedulePerson | null>(null);
  const { caregiverUid, patientId } = getPersonIds(person);
  const query = useListVisitsInfiniteQuery({
    ...getDayBounds(date, timeZone),
    caregiverUid,
    patientId,
  });

  const addAction = {
    label: t('addVisit'),
    onPress: () =>
      navigation.navigate('VisitForm', {
        date,
        patientId,
        caregiver:
          person && caregiverUid
            ? { uid: caregiverUid, displayName: person.name }
            : undefined,
      }),
  };

  function renderVisit(visit: VisitSummary) {
    const openExceptions = listOpenExceptions(visit);
    return (
      <VisitCard
        visit={visit}
        showsDate={getLocalDate(visit.scheduledStart, timeZone) !== date}
        flags={[
          openExceptions.length > 0 && (
            <ExceptionChips key="exceptions" exceptions={openExceptions} />
          ),
        ]}
        onPress={() =>
          navigation.navigate('VisitOverview', { visitId: visit.id })
        }
      />
    );
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={formatCalendarDate(date, FULL_DAY_FORMAT)}
      headerAccessory={<IconButton icon={CalendarPlus} {...addAction} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <WeekStrip selectedDate={date} onSelect={setDate} />
            <PersonFilter person={person} onChange={setPerson} />
            {person && (
              <Button
                variant="secondary"
                icon={CalendarRange}
                label={t('bulk.title')}
                onPress={() =>
                  navigation.navigate('BulkVisitChange', { ...person, date })
                }
              />
            )}
            <InactiveAssigneeNotices />
          </>
        }
        emptyState={{
          icon: CalendarDays,
          title: t('empty.title'),
          message: person
            ? t('empty.personMessage', { name: person.name })
            : t('empty.managerMessage'),
          action: addAction,
        }}
        renderItem={renderVisit}
      />
    </ListScreen>
  );
}

function InactiveAssigneeNotices() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { currentData } = useListInactiveAssigneesQuery();
  return currentData?.items.map(({ uid, displayName: name }) => (
    <Notice
      key={uid}
      tone="warning"
      message={t('inactiveAssignee.message', { name })}
      action={{
        label: t('inactiveAssignee.action'),
        onPress: () =>
          navigation.navigate('BulkVisitChange', {
            caregiverUid: uid,
            name,
            isOpenEnded: true,
          }),
      }}
    />
  ));
}
