import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconBadge, type IconSource } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import {
  type AuditCategory,
  getAuditCategory,
} from '../../../domain/auditCategories';
import type { AuditAction } from '../../../domain/auditFilter';
import {
  describeAuditEntry,
  describeChangedFields,
  describeDevice,
} from '../../../domain/auditText';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { AuditEntry } from '../../../store/api/auditApi';
import { spacing } from '../../../theme/tokens';

const CATEGORY_ICONS: Record<AuditCategory, IconSource> = {
  accounts: KeyRound,
  charts: ClipboardList,
  visits: Calendar,
  patients: HeartPulse,
  tasks: ListChecks,
  staff: Users,
  settings: Settings,
  exports: FileUp,
};

const WARNING_ACTIONS: AuditAction[] = [
  'sign_in_failed',
  'sign_in_failures_reported',
  'admin_granted',
  'operation_refused',
];

export const AuditEntryCard = memo(function ({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation(['audit', 'common']);
  const { formatFullDateTime } = useDateFormat();
  return (
    <Card style={styles.card}>
      <IconBadge
        source={CATEGORY_ICONS[getAuditCategory(entry.action)]}
        tone={WARNING_ACTIONS.includes(entry.action) ? 'warning' : 'neutral'}
      />
      <View accessible style={styles.text}>
        <Typography variant="bodyStrong">
          {describeAuditEntry(entry, t)}
        </Typography>
        {entry.changedFields.length > 0 && (
          <Typography variant="caption" colour="text">
            {describeChangedFields(entry.changedFields, t)}
          </Typography>
        )}
        <Typography variant="caption">{`${formatFullDateTime(entry.at)} · ${describeDevice(entry, t)}`}</Typography>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.xs },
});
