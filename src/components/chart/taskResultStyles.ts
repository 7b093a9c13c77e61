import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../theme/tokens';
import type { TaskItem } from '../../types/api';
import type { IconSource } from '../Icon';

export const TASK_RESULT_STYLES: Record<
  TaskItem['result'],
  { tone: Tone; icon: IconSource }
> = {
  pending: { tone: 'neutral', icon: CircleDashed },
  done: { tone: 'success', icon: Check },
  refused: { tone: 'warning', icon: Ban },
  not_done: { tone: 'error', icon: X },
};
