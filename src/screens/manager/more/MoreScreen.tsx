import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session/sessionSlice';

const MENU_SECTIONS = [
  {
    name: 'care',
    entries: [
      { route: 'QaQueue', icon: ClipboardCheck },
      { route: 'ReferralList', icon: Inbox },
      { route: 'TaskList', icon: ListChecks },
    ],
  },
  {
    name: 'payAndBilling',
    entries: [
      { route: 'ExceptionList', icon: Flag },
      { route: 'TimesheetList', icon: Timer },
      { route: 'StateExport', icon: FileUp },
    ],
  },
  {
    name: 'administration',
    entries: [
      { route: 'StaffList', icon: Users },
      { route: 'OrganisationSettings', icon: Building },
      { route: 'ExportSettings', icon: FileCog },
      { route: 'AuditLog', icon: ScrollText },
    ],
  },
  {
    name: 'personal',
    entries: [
      { route: 'MyVisits', icon: CalendarCheck },
      { route: 'MyHours', icon: Clock },
      { route: 'MyProfile', icon: User },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectRole) === 'admin';

  return (
    <Screen title={t('tabs.More')}>
      {MENU_SECTIONS.filter(
        ({ name }) => isAdmin || name !== 'administration',
      ).map(({ name, entries }) => (
        <FormSection key={name} title={t(`menuSections.${name}`)}>
          {entries.map(({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`menu.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </FormSection>
      ))}
    </Screen>
  );
}
