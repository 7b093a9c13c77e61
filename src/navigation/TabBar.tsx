import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { colours, spacing } from '../theme/tokens';
import type { TabRouteParams } from '../types/routes';

const TAB_ICONS: Record<keyof TabRouteParams, IconSource> = {
  Today: House,
  MySchedule: CalendarDays,
  MyTasks: ListChecks,
  Hours: Clock,
  Profile: User,
  Dashboard: LayoutDashboard,
  Schedule: CalendarDays,
  Patients: Users,
  More: Menu,
};

interface TabBarProps extends BottomTabBarProps {
  /** Shown between the two halves of the tabs. */
  centreButton?: ReactNode;
}

export function TabBar({
  state,
  navigation,
  insets,
  centreButton,
}: TabBarProps) {
  const { t } = useTranslation();
  const middleIndex = state.routes.length / 2;

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabRouteParams;
    const isSelected = index === state.index;
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.iconBackground, isSelected && styles.selected]}>
          <Icon
            source={TAB_ICONS[name]}
            colour={isSelected ? 'primary' : 'secondaryText'}
            size={22}
          />
        </View>
        <Typography
          variant="chip"
          colour={isSelected ? 'text' : 'secondaryText'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {t(`tabs.${name}`)}
        </Typography>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {centreButton ? tabs.slice(0, middleIndex) : tabs}
      </View>
      {centreButton}
      {centreButton ? (
        <View role="tablist" style={styles.tabs}>
          {tabs.slice(middleIndex)}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.surface,
    borderTopColor: colours.border,
    borderTopWidth: 1,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  iconBackground: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: 15,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colours.primaryTint },
});
