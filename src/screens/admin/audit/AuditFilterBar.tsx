import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PatientPickerSheet } from '../../../components/patients/PatientPickerSheet';
import { Pill } from '../../../components/Pill';
import { PillRow } from '../../../components/PillRow';
import { MemberPickerSheet } from '../../../components/staff/MemberPickerSheet';
import type { AuditFilter } from '../../../domain/auditFilter';
import type { DateRange } from '../../../domain/dateRange';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { spacing } from '../../../theme/tokens';
import { AuditActionSheet } from './AuditActionSheet';
import { DateRangeSheet } from './DateRangeSheet';

type FilterName = keyof AuditFilter;

const FILTER_NAMES: FilterName[] = ['user', 'action', 'dateRange', 'patient'];

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation('audit');
  const { formatCalendarDate } = useDateFormat();
  const [openSheet, setOpenSheet] = useState<FilterName>();
  const closeSheet = () => setOpenSheet(undefined);

  function formatDateRange({ from, to }: DateRange): string {
    return from === to
      ? formatCalendarDate(from)
      : `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
  }

  const valueLabels = {
    user: filter.user?.displayName,
    action: filter.action && t(`actions.${filter.action}.label`),
    dateRange: filter.dateRange && formatDateRange(filter.dateRange),
    patient: filter.patient?.name,
  };

  return (
    <>
      <PillRow>
        {FILTER_NAMES.filter(name => !filter[name]).map(name => (
          <Pill
            key={name}
            role="button"
            icon={ChevronDown}
            label={t(`filters.${name}`)}
            onPress={() => setOpenSheet(name)}
          />
        ))}
      </PillRow>
      {FILTER_NAMES.filter(name => filter[name]).map(name => (
        <View key={name} style={styles.activeFilter}>
          <View style={styles.pill}>
            <Pill
              isSelected
              role="button"
              label={`${t(`filters.${name}`)}: ${valueLabels[name]}`}
              onPress={() => setOpenSheet(name)}
            />
          </View>
          <IconButton
            icon={X}
            colour="secondaryText"
            label={t('removeFilter', { name: t(`filters.${name}`) })}
            onPress={() => onChange({ ...filter, [name]: undefined })}
          />
        </View>
      ))}
      {openSheet === 'user' && (
        <MemberPickerSheet
          title={t('filters.user')}
          includesDeactivated
          selectedUid={filter.user?.uid}
          onSelect={user => onChange({ ...filter, user })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'action' && (
        <AuditActionSheet
          value={filter.action}
          onSelect={action => onChange({ ...filter, action })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dateRange' && (
        <DateRangeSheet
          value={filter.dateRange}
          onSelect={dateRange => onChange({ ...filter, dateRange })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'patient' && (
        <PatientPickerSheet
          includesDischarged
          selectedId={filter.patient?.id}
          onSelect={patient => onChange({ ...filter, patient })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  activeFilter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginRight: -spacing.md,
  },
  pill: { flexShrink: 1 },
});
