/** Converts between the visit form's values and the scheduling requests. */
import type { Schemas, TaskCode, Visit } from '../types/api';
import {
  computeVisitPeriod,
  DAYS_PER_WEEK,
  getScheduledMinutes,
  getWeekday,
  type LocalPeriod,
  type VisitPeriod,
} from './schedule';
import { addDays, getLocalDate, getLocalTime } from './time';

/** A longer visit is more often a confusion of AM and PM than a live-in shift. */
const LONG_VISIT_MINUTES = 12 * 60;

export interface VisitFormValues extends LocalPeriod {
  patientId: string;
  patientName: string;
  serviceTypeId: string;
  isRecurring: boolean;
  weekdays: number[];
  /** Empty for a series without an end. */
  endDate: string;
  caregiverUid: string;
  caregiverName: string;
  taskCodes: TaskCode[];
}

export const EMPTY_VISIT_FORM: VisitFormValues = {
  patientId: '',
  patientName: '',
  serviceTypeId: '',
  startDate: '',
  startTime: '',
  endTime: '',
  isRecurring: false,
  weekdays: [],
  endDate: '',
  caregiverUid: '',
  caregiverName: '',
  taskCodes: [],
};

/** `series` is given for an edit of this and the following visits. */
export function buildVisitFormValues(
  visit: Visit,
  timeZone: string,
  series?: Schemas['VisitSeriesResponse'],
): VisitFormValues {
  return {
    patientId: visit.patientId,
    patientName: visit.patientName,
    serviceTypeId: visit.serviceTypeId,
    startDate: getLocalDate(visit.scheduledStart, timeZone),
    startTime: getLocalTime(visit.scheduledStart, timeZone),
    endTime: getLocalTime(visit.scheduledEnd, timeZone),
    isRecurring: series !== undefined,
    weekdays: series?.weekdays ?? [],
    endDate: series?.endDate ?? '',
    caregiverUid: visit.caregiverUid,
    caregiverName: visit.caregiverName,
    taskCodes: visit.tasks.map(task => task.code),
  };
}

export function hasPeriodChange({
  startDate,
  startTime,
  endTime,
}: Partial<VisitFormValues>): boolean {
  return Boolean(startDate || startTime || endTime);
}

function getAssignment({
  patientId,
  caregiverUid,
  serviceTypeId,
  taskCodes,
}: VisitFormValues) {
  return { patientId, caregiverUid, serviceTypeId, taskCodes };
}

/** Returns the period of the visit, or of the first occurrence of a series. */
export function getFirstPeriod(
  values: VisitFormValues,
  timeZone: string,
): VisitPeriod {
  const startWeekday = getWeekday(values.startDate);
  const dayOffsets = buildRecurrence(values).weekdays.map(
    weekday => (weekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  );
  const startDate = addDays(values.startDate, dayOffsets.sort()[0] ?? 0);
  return computeVisitPeriod({ ...values, startDate }, timeZone);
}

/** A single visit is a recurrence with one occurrence. */
export function buildRecurrence(values: VisitFormValues) {
  const { startDate, startTime, endTime } = values;
  return {
    startDate,
    startTime,
    endTime,
    weekdays: values.isRecurring ? values.weekdays : [getWeekday(startDate)],
    endDate: values.isRecurring ? values.endDate || null : startDate,
  };
}

export function buildCreateVisitRequest(
  values: VisitFormValues,
  timeZone: string,
): Schemas['CreateVisitRequest'] {
  return { ...getAssignment(values), ...computeVisitPeriod(values, timeZone) };
}

export function buildCreateSeriesRequest(
  values: VisitFormValues,
): Schemas['CreateVisitSeriesRequest'] {
  return { ...getAssignment(values), ...buildRecurrence(values) };
}

export function buildVisitUpdate(
  values: VisitFormValues,
  changes: Partial<VisitFormValues>,
  timeZone: string,
): Omit<Schemas['UpdateVisitRequest'], 'version'> {
  const { patientId, caregiverUid, serviceTypeId, taskCodes } = changes;
  return {
    patientId,
    caregiverUid,
    serviceTypeId,
    taskCodes,
    ...(hasPeriodChange(changes) && computeVisitPeriod(values, timeZone)),
  };
}

/** Holds only `changes`, so that earlier edits of single visits in the series remain. */
export function buildSeriesUpdate(
  { startTime, endTime }: VisitFormValues,
  changes: Partial<VisitFormValues>,
): Omit<Schemas['UpdateFollowingVisitsRequest'], 'version'> {
  const { caregiverUid, serviceTypeId, taskCodes, weekdays, endDate } = changes;
  return {
    caregiverUid,
    serviceTypeId,
    taskCodes,
    weekdays,
    endDate: endDate === '' ? null : endDate,
    ...(hasPeriodChange(changes) && { startTime, endTime }),
  };
}

export type PeriodWarning = 'ended' | 'started' | 'long';

export function listPeriodWarnings(
  period: VisitPeriod,
  nowMs: number,
): PeriodWarning[] {
  const warnings: PeriodWarning[] = [];
  if (Date.parse(period.scheduledStart) < nowMs) {
    warnings.push(
      Date.parse(period.scheduledEnd) < nowMs ? 'ended' : 'started',
    );
  }
  if (getScheduledMinutes(period) > LONG_VISIT_MINUTES) {
    warnings.push('long');
  }
  return warnings;
}
