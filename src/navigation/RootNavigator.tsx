import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { LiveUpdates } from '../screens/common/alerts/LiveUpdates';
import { useAppSelector } from '../store/hooks';
import { selectOrganisation, selectUser } from '../store/session/sessionSlice';
import { colours } from '../theme/tokens';
import type { Role } from '../types/api';
import type { RootRouteParams } from '../types/routes';
import { CaregiverTabs } from './CaregiverTabs';
import { FEATURE_SCREENS } from './features';
import { ManagerTabs } from './ManagerTabs';
import type { Audience } from './types';

const Stack = createNativeStackNavigator<RootRouteParams>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.primary,
    background: colours.background,
  },
};

const ACCESS_LEVELS: Record<
  'signedOut' | 'signedIn' | Role,
  { initialRoute: keyof RootRouteParams; audiences: Audience[] }
> = {
  signedOut: { initialRoute: 'SignIn', audiences: ['signedOut'] },
  signedIn: { initialRoute: 'OrganisationPicker', audiences: ['signedIn'] },
  caregiver: { initialRoute: 'Tabs', audiences: ['signedIn', 'member'] },
  manager: {
    initialRoute: 'Tabs',
    audiences: ['signedIn', 'member', 'manager'],
  },
  admin: {
    initialRoute: 'Tabs',
    audiences: ['signedIn', 'member', 'manager', 'admin'],
  },
};

export function RootNavigator() {
  const user = useAppSelector(selectUser);
  const organisation = useAppSelector(selectOrganisation);
  const accessLevel = organisation?.role ?? (user ? 'signedIn' : 'signedOut');
  const { initialRoute, audiences } = ACCESS_LEVELS[accessLevel];
  const screens = FEATURE_SCREENS.flatMap(feature =>
    audiences.flatMap(audience => Object.entries(feature[audience] ?? {})),
  );

  // The key discards the navigation history when the organisation or the role changes.
  return (
    <NavigationContainer
      key={`${accessLevel}/${organisation?.id}`}
      theme={NAVIGATION_THEME}
    >
      <Stack.Navigator
        initialRouteName={initialRoute}
        screenOptions={{ headerShown: false }}
      >
        {organisation && (
          <Stack.Screen
            name="Tabs"
            component={
              accessLevel === 'caregiver' ? CaregiverTabs : ManagerTabs
            }
          />
        )}
        {screens.map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootRouteParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {organisation && <LiveUpdates />}
    </NavigationContainer>
  );
}
