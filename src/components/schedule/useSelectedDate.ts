import { useState } from 'react';
import { useCurrentDate } from '../../hooks/useCurrentDate';

/** The date of a `WeekStrip`. While today is selected, the selection advances at midnight. */
export function useSelectedDate(): [string, (localDate: string) => void] {
  const today = useCurrentDate();
  const [otherDate, setOtherDate] = useState<string | null>(null);
  return [
    otherDate ?? today,
    localDate => setOtherDate(localDate === today ? null : localDate),
  ];
}
