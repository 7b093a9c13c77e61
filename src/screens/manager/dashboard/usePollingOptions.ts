import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** A visit becomes late and a task overdue without any event, so a visible screen polls too. */
export function usePollingOptions(): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 };
}
