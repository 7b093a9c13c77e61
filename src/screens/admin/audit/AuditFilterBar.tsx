import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { PatientPickerSheet } from '../../../components/patients/PatientPickerSheet';
import { Pill, PillGroup } from '../../../components/Pill';
import { MemberPickerSheet } from '../../../components/staff/MemberPickerSheet';
import type { AuditFilter } from '../../../domain/auditFilter';
import type { DateRange } from '../../../domain/dateRange';
import { useDateFormat } from '../../../hooks/useDateFormat';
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
    <PillGroup>
      {FILTER_NAMES.map(name => {
        const label = t(`filters.${name}`);
        const valueLabel = valueLabels[name];
        return (
          <View key={name} style={styles.filter}>
            <View style={styles.pill}>
              <Pill
                role="button"
                icon={ChevronDown}
                label={valueLabel ? `${label}: ${valueLabel}` : label}
                isSelected={valueLabel !== undefined}
                onPress={() => setOpenSheet(name)}
              />
            </View>
            {valueLabel ? (
              <IconButton
                icon={X}
                colour="secondaryText"
                label={t('removeFilter', { name: label })}
                onPress={() => onChange({ ...filter, [name]: undefined })}
              />
            ) : null}
          </View>
        );
      })}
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
    </PillGroup>
  );
}

const styles = StyleSheet.create({
  filter: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: { flexShrink: 1 },
});
