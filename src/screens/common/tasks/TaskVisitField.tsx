import { skipToken } from '@reduxjs/toolkit/query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { PickerField } from '../../../components/form/PickerField';
import { OptionRow } from '../../../components/OptionRow';
import { PagedList } from '../../../components/PagedList';
import type { TaskFormValues } from '../../../domain/agencyTaskForm';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
} from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  useGetVisitQuery,
  useListVisitsInfiniteQuery,
} from '../../../store/api/visitsApi';

interface VisitPickerSheetProps {
  values: TaskFormValues;
  initialDate: string;
  onSelect(visitId: string): void;
  onClose(): void;
}

function VisitPickerSheet({
  values,
  initialDate,
  onSelect,
  onClose,
}: VisitPickerSheetProps) {
  const { t } = useTranslation('tasks');
  const { formatTimeRange, timeZone } = useDateFormat();
  const [date, setDate] = useState(initialDate);
  const [caregiverUid, setCaregiverUid] = useState(values.assigneeUid);
  const query = useListVisitsInfiniteQuery({
    from: combineDateAndTime(date, '00:00', timeZone),
    to: combineDateAndTime(addDays(date, 1), '00:00', timeZone),
    caregiverUid: caregiverUid || undefined,
  });

  return (
    <BottomSheet
      title={t('visitPicker.title')}
      onClose={onClose}
      hasList
      actionBar={
        values.visitId ? (
          <Button
            variant="secondary"
            label={t('visitPicker.unlink')}
            onPress={() => onSelect('')}
          />
        ) : null
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <DateTimeField
              mode="date"
              label={t('visitPicker.date')}
              value={date}
              onChange={setDate}
            />
            {values.assigneeUid ? (
              <FilterChips
                options={[
                  { value: values.assigneeUid, label: values.assigneeName },
                  { value: '', label: t('visitPicker.everyone') },
                ]}
                value={caregiverUid}
                onChange={setCaregiverUid}
              />
            ) : null}
          </>
        }
        emptyState={{
          icon: CalendarOff,
          title: t('visitPicker.emptyTitle'),
          message: t('visitPicker.emptyMessage'),
        }}
        renderItem={visit => (
          <OptionRow
            label={visit.patientName}
            detail={`${formatTimeRange(visit.scheduledStart, visit.scheduledEnd)} · ${visit.caregiverName}`}
            isSelected={visit.id === values.visitId}
            onPress={() => onSelect(visit.id)}
          />
        )}
      />
    </BottomSheet>
  );
}

export function TaskVisitField({
  form,
}: {
  form: UseFormReturn<TaskFormValues>;
}) {
  const { t } = useTranslation('tasks');
  const { formatDateTime, timeZone } = useDateFormat();
  const nowMs = useCurrentTime();
  const { field } = useController({ control: form.control, name: 'visitId' });
  const visit = useGetVisitQuery(field.value || skipToken).currentData;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={t('fields.visit')}
        isOptional
        placeholder={t(field.value ? 'form.visitLinked' : 'form.noVisit')}
        valueText={
          visit &&
          `${visit.patientName} · ${formatDateTime(visit.scheduledStart)}`
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VisitPickerSheet
          values={form.getValues()}
          initialDate={getLocalDate(visit?.scheduledStart ?? nowMs, timeZone)}
          onSelect={visitId => {
            field.onChange(visitId);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
