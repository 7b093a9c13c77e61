import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import type { Dashboard } from '../../../store/api/dashboardApi';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session/sessionSlice';

const SETUP_STEPS = [
  { name: 'staff', field: 'hasStaff', route: 'InviteStaff', icon: Users },
  {
    name: 'patient',
    field: 'hasPatients',
    route: 'PatientForm',
    icon: UserPlus,
  },
  { name: 'visit', field: 'hasVisits', route: 'VisitForm', icon: CalendarPlus },
] as const;

/** An admin's first steps. They end with the first visit, because an admin may work without staff. */
export function SetupCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const role = useAppSelector(selectRole);
  if (role !== 'admin' || dashboard.hasVisits) {
    return null;
  }
  const doneCount = SETUP_STEPS.filter(({ field }) => dashboard[field]).length;
  return (
    <Card>
      <View>
        <Typography role="heading" variant="heading">
          {t('setup.title')}
        </Typography>
        <Typography variant="caption">
          {t('setup.progress', { doneCount, total: SETUP_STEPS.length })}
        </Typography>
      </View>
      {SETUP_STEPS.map(({ name, field, route, icon }) => (
        <ListRow
          key={name}
          icon={dashboard[field] ? Check : icon}
          tone={dashboard[field] ? 'success' : 'info'}
          title={t(`setup.${name}.title`)}
          detail={t(dashboard[field] ? 'setup.done' : `setup.${name}.detail`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}
