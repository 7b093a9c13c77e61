import { addDays } from './time';

/** Inclusive `YYYY-MM-DD` dates in the organisation's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export type DateRangePreset =
  'today' | 'last7Days' | 'last30Days' | 'thisMonth' | 'lastMonth';

function getMonthStart(localDate: string): string {
  return localDate.replace(/\d\d$/, '01');
}

export function getPresetRange(
  preset: DateRangePreset,
  today: string,
): DateRange {
  switch (preset) {
    case 'today':
      return { from: today, to: today };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'last30Days':
      return { from: addDays(today, -29), to: today };
    case 'thisMonth':
      return { from: getMonthStart(today), to: today };
    case 'lastMonth': {
      const to = addDays(getMonthStart(today), -1);
      return { from: getMonthStart(to), to };
    }
  }
}

export function isRangeReversed({ from, to }: DateRange): boolean {
  return to < from;
}
