import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import ListTodo from 'lucide-react-native/icons/list-todo';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../theme/tokens';
import type { Schemas } from '../../types/api';
import { IconBadge, type IconSource } from '../Icon';

type NotificationType = Schemas['NotificationType'];

const BADGES: Record<NotificationType, { source: IconSource; tone: Tone }> = {
  visit_assigned: { source: CalendarPlus, tone: 'info' },
  visit_changed: { source: CalendarClock, tone: 'info' },
  visit_unassigned: { source: CalendarMinus, tone: 'warning' },
  visit_cancelled: { source: CalendarX, tone: 'warning' },
  schedule_changed: { source: CalendarClock, tone: 'info' },
  chart_returned: { source: Undo2, tone: 'error' },
  time_adjusted: { source: Clock, tone: 'info' },
  task_assigned: { source: ListTodo, tone: 'neutral' },
  referral_received: { source: Inbox, tone: 'success' },
  visit_late: { source: AlarmClock, tone: 'warning' },
  event_reported: { source: TriangleAlert, tone: 'error' },
  sync_conflict: { source: CloudAlert, tone: 'warning' },
};

export function AlertIcon({ type }: { type: NotificationType }) {
  return <IconBadge {...BADGES[type]} />;
}
