import type { Schemas, VisitStatus, VisitSummary } from '../types/api';

export type AdjustmentKind = Schemas['AdjustmentKind'];
export type ExceptionCode = Schemas['EvvExceptionCode'];
export type ExceptionAction =
  AdjustmentKind | 'adopt_position' | 'set_home' | 'read_conflict';

type FlaggedVisit = Pick<VisitSummary, 'status' | 'evvExceptions'>;

/** The exceptions that can mean unpaid work. */
export const UNPAID_WORK_CODES: ExceptionCode[] = [
  'sync_conflict',
  'missing_clock_out',
  'missing_clock_in',
];

const STATUS_ADJUSTMENTS: Record<VisitStatus, AdjustmentKind[]> = {
  scheduled: ['paper_visit'],
  missed: ['missed_reason', 'paper_visit'],
  in_progress: ['manual_clock_out', 'correction'],
  submitted: ['correction'],
  returned: ['correction', 'chart_closure'],
  approved: ['correction', 'addendum'],
  cancelled: [],
};

export function listOpenExceptions({
  evvExceptions,
}: Pick<VisitSummary, 'evvExceptions'>): VisitSummary['evvExceptions'] {
  return evvExceptions.filter(({ isAcknowledged }) => !isAcknowledged);
}

/** Returns the codes of the open exceptions, those that can mean unpaid work first. */
export function listOpenCodes(visit: FlaggedVisit): ExceptionCode[] {
  const codes = listOpenExceptions(visit).map(({ code }) => code);
  return [
    ...new Set([
      ...UNPAID_WORK_CODES.filter(code => codes.includes(code)),
      ...codes,
    ]),
  ];
}

export function listAcknowledgeableCodes(visit: FlaggedVisit): ExceptionCode[] {
  return listOpenCodes(visit).filter(
    code => code !== 'missing_clock_in' && code !== 'missing_clock_out',
  );
}

/** Returns the adjustments that the server accepts for `visit`, except the conversion of a conflict note. */
export function listAdjustmentKinds(visit: FlaggedVisit): AdjustmentKind[] {
  const kinds = STATUS_ADJUSTMENTS[visit.status];
  return listAcknowledgeableCodes(visit).length > 0
    ? [...kinds, 'acknowledgement']
    : kinds;
}

/** Returns the actions that clear the exception `code`, the most usual one first. */
export function listExceptionActions(
  visit: FlaggedVisit,
  code: ExceptionCode,
): [ExceptionAction, ...ExceptionAction[]] {
  switch (code) {
    case 'missing_clock_in':
      return ['missed_reason', 'paper_visit'];
    case 'missing_clock_out':
      return [
        visit.status === 'in_progress' ? 'manual_clock_out' : 'correction',
      ];
    case 'home_location_unset':
      return hasUnreliablePosition(visit)
        ? ['set_home']
        : ['adopt_position', 'set_home'];
    case 'clock_skew':
    case 'overlapping_visit':
      return ['correction', 'acknowledgement'];
    case 'sync_conflict':
      return ['read_conflict'];
    default:
      return ['acknowledgement'];
  }
}

function hasUnreliablePosition(visit: FlaggedVisit): boolean {
  return visit.evvExceptions.some(({ code }) =>
    ['location_missing', 'low_accuracy', 'mock_location'].includes(code),
  );
}
