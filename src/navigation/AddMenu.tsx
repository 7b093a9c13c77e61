import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import ListPlus from 'lucide-react-native/icons/list-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddButton } from '../components/AddButton';
import { BottomSheet } from '../components/BottomSheet';
import { ListRow } from '../components/ListRow';
import { spacing } from '../theme/tokens';

const MENU_ENTRIES = [
  { name: 'visit', route: 'VisitForm', icon: CalendarPlus },
  { name: 'referral', route: 'ReferralForm', icon: Inbox },
  { name: 'patient', route: 'PatientForm', icon: UserPlus },
  { name: 'task', route: 'TaskForm', icon: ListPlus },
] as const;

/** The raised button in the manager's tab bar, and the sheet that it opens. */
export function AddMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <AddButton
        label={t('addMenu.title')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <BottomSheet
          title={t('addMenu.title')}
          onClose={() => setIsOpen(false)}
        >
          {MENU_ENTRIES.map(({ name, route, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`addMenu.${name}`)}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: -spacing.md },
});
