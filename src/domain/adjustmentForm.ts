/** Converts between a visit, the values of the adjustment form, and the request. */
import type { Schemas, TaskCode, Visit } from '../types/api';
import type { operations } from '../types/api.generated';
import type { AdjustmentKind, ExceptionCode } from './exceptionActions';
import { MAX_VISIT_HOURS } from './limits';
import {
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
} from './time';

export const MAX_MEMO_LENGTH = 256;

export type AdjustmentRequest =
  operations['adjust_visit']['requestBody']['content']['application/json'];

/** `actualStart` and `actualEnd` are `HH:mm`. They have the request's names, so that its errors reach them. */
export const EMPTY_ADJUSTMENT_VALUES = {
  patientId: '',
  patientName: '',
  caregiverUid: '',
  caregiverName: '',
  serviceTypeId: '',
  startDate: '',
  actualStart: '',
  endDate: '',
  actualEnd: '',
  doneTaskCodes: [] as TaskCode[],
  noteType: 'note' as Schemas['NoteType'],
  noteText: '',
  exceptionCodes: [] as ExceptionCode[],
  reasonCodeId: '',
  memo: '',
  isAttested: false,
};

export type AdjustmentValues = typeof EMPTY_ADJUSTMENT_VALUES;

export interface AdjustmentTarget {
  visit: Visit;
  kind: AdjustmentKind;
  noteId?: string;
  exceptionCode?: ExceptionCode;
}

/** ISO 8601 instants. An unknown one is empty. */
export interface Period {
  actualStart: string;
  actualEnd: string;
}

const UNKNOWN_PERIOD: Period = { actualStart: '', actualEnd: '' };

function listRefusedClockTimes(
  { visit, noteId }: AdjustmentTarget,
  type: Schemas['EvvEventType'],
): string[] {
  const note = visit.notes.find(({ id }) => id === noteId);
  return (note?.refusedOperations ?? [])
    .filter(
      operation =>
        operation.kind === 'clock_event' && operation.body.type === type,
    )
    .map(operation => operation.effectiveTime);
}

/** Returns the recorded times, and the scheduled ones where none were recorded. */
export function getInitialPeriod(target: AdjustmentTarget): Period {
  const { visit, kind } = target;
  if (kind === 'conflict_conversion') {
    return {
      actualStart: listRefusedClockTimes(target, 'clock_in')[0] ?? '',
      actualEnd: listRefusedClockTimes(target, 'clock_out').pop() ?? '',
    };
  }
  const keepsVisitOpen = kind === 'correction' && visit.actualEnd === null;
  return {
    actualStart: visit.actualStart ?? visit.scheduledStart,
    actualEnd: keepsVisitOpen ? '' : (visit.actualEnd ?? visit.scheduledEnd),
  };
}

export function buildInitialValues(
  target: AdjustmentTarget,
  timeZone: string,
): AdjustmentValues {
  const { actualStart, actualEnd } = getInitialPeriod(target);
  const startDate = getLocalDate(
    actualStart || target.visit.scheduledStart,
    timeZone,
  );
  return {
    ...EMPTY_ADJUSTMENT_VALUES,
    serviceTypeId: target.visit.serviceTypeId,
    startDate,
    actualStart: actualStart && getLocalTime(actualStart, timeZone),
    endDate: actualEnd ? getLocalDate(actualEnd, timeZone) : startDate,
    actualEnd: actualEnd && getLocalTime(actualEnd, timeZone),
    doneTaskCodes: target.visit.tasks.map(({ code }) => code),
    exceptionCodes: target.exceptionCode ? [target.exceptionCode] : [],
  };
}

/** A time that was not edited keeps its exact instant: its seconds, and its side of a DST change. */
export function resolvePeriod(
  values: AdjustmentValues,
  timeZone: string,
  initialPeriod = UNKNOWN_PERIOD,
): Period {
  function resolveInstant(
    date: string,
    time: string,
    initialInstant: string,
  ): string {
    if (!date || !time) {
      return '';
    }
    const isUnedited =
      initialInstant !== '' &&
      getLocalDate(initialInstant, timeZone) === date &&
      getLocalTime(initialInstant, timeZone) === time;
    return isUnedited
      ? initialInstant
      : combineDateAndTime(date, time, timeZone);
  }
  return {
    actualStart: resolveInstant(
      values.startDate,
      values.actualStart,
      initialPeriod.actualStart,
    ),
    actualEnd: resolveInstant(
      values.endDate,
      values.actualEnd,
      initialPeriod.actualEnd,
    ),
  };
}

/** Returns null while either time is unknown. */
export function getPeriodMinutes({
  actualStart,
  actualEnd,
}: Period): number | null {
  return actualStart && actualEnd
    ? (Date.parse(actualEnd) - Date.parse(actualStart)) / MINUTE_MS
    : null;
}

/** Applies the server's rules for edited times, so that a request that it would refuse is never queued. */
export function findPeriodError(
  period: Period,
  nowMs: number,
  recordedPeriod: Record<keyof Period, string | null> = UNKNOWN_PERIOD,
): { field: keyof Period; code: string } | null {
  const editedFields = (['actualStart', 'actualEnd'] as const).filter(
    field => period[field] && period[field] !== recordedPeriod[field],
  );
  const futureField = editedFields.find(
    field => Date.parse(period[field]) > nowMs,
  );
  if (futureField) {
    return { field: futureField, code: 'time_in_future' };
  }
  const minuteCount = getPeriodMinutes(period);
  if (editedFields.length === 0 || minuteCount === null) {
    return null;
  }
  if (minuteCount <= 0) {
    return { field: 'actualEnd', code: 'end_before_start' };
  }
  return minuteCount > MAX_VISIT_HOURS * 60
    ? { field: 'actualEnd', code: 'visit_too_long' }
    : null;
}

function getAttestation({ reasonCodeId, memo }: AdjustmentValues) {
  return { reasonCodeId, memo, isAttested: true } as const;
}

function getPaperChart({
  doneTaskCodes,
  noteType,
  noteText,
}: AdjustmentValues) {
  return { doneTaskCodes, noteType, noteText };
}

export function buildAdjustmentRequest(
  { visit, kind, noteId = '' }: AdjustmentTarget,
  values: AdjustmentValues,
  period: Period,
): AdjustmentRequest {
  const fields = {
    ...getAttestation(values),
    version: visit.version,
    phoneRecordCount:
      visit.evvEvents.length +
      visit.notes.flatMap(note => note.refusedOperations).length,
  };
  switch (kind) {
    case 'correction':
      return {
        ...fields,
        kind,
        actualStart: period.actualStart,
        actualEnd: period.actualEnd || null,
        serviceTypeId: values.serviceTypeId,
      };
    case 'manual_clock_out':
      return { ...fields, kind, actualEnd: period.actualEnd };
    case 'paper_visit':
      return { ...fields, ...period, ...getPaperChart(values), kind };
    case 'conflict_conversion':
      return { ...fields, ...period, kind, noteId };
    case 'addendum':
      return {
        ...fields,
        kind,
        noteType: values.noteType,
        noteText: values.noteText,
      };
    case 'acknowledgement':
      return { ...fields, kind, exceptionCodes: values.exceptionCodes };
    case 'chart_closure':
    case 'missed_reason':
      return { ...fields, kind };
  }
}

export function buildPaperVisitRequest(
  values: AdjustmentValues,
  period: Period,
): Schemas['UnscheduledPaperVisitRequest'] {
  const { patientId, caregiverUid, serviceTypeId } = values;
  return {
    ...getAttestation(values),
    ...getPaperChart(values),
    ...period,
    patientId,
    caregiverUid,
    serviceTypeId,
  };
}
