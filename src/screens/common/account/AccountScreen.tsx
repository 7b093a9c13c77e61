import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Grip from 'lucide-react-native/icons/grip';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { FormSection } from '../../../components/form/FormSection';
import { ListRow } from '../../../components/ListRow';
import { PersonRow } from '../../../components/PersonRow';
import { Screen } from '../../../components/Screen';
import { useSignOut } from '../../../hooks/useSignOut';
import { useUnsentCount } from '../../../hooks/useUnsentCount';
import { useAppSelector } from '../../../store/hooks';
import { selectHasPin } from '../../../store/lock/lockSlice';
import {
  selectOrganisation,
  selectUser,
} from '../../../store/session/sessionSlice';
import { PreferencesSection } from './PreferencesSection';

export function AccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const user = useAppSelector(selectUser);
  const organisation = useAppSelector(selectOrganisation);
  const hasPin = useAppSelector(selectHasPin);
  const unsentCount = useUnsentCount();

  if (!user) {
    return null;
  }
  return (
    <Screen title={t('profile.title')}>
      <Card>
        <PersonRow name={user.displayName} detail={user.email} />
        <Divider />
        <ListRow
          icon={UserPen}
          title={t('profile.edit')}
          detail={user.phone ?? t('profile.noPhone')}
          onPress={() => navigation.navigate('ProfileForm')}
        />
      </Card>
      <FormSection title={t('profile.work')}>
        {organisation && (
          <ListRow
            icon={Building}
            title={t('profile.switchOrganisation')}
            detail={`${organisation.name} · ${t(`common:roles.${organisation.role}`)}`}
            onPress={() => navigation.navigate('OrganisationPicker')}
          />
        )}
        <ListRow
          icon={RefreshCw}
          tone={unsentCount > 0 ? 'warning' : 'success'}
          title={t('profile.syncStatus')}
          detail={
            unsentCount > 0
              ? t('profile.unsent', { count: unsentCount })
              : t('profile.allSent')
          }
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </FormSection>
      <PreferencesSection user={user} />
      <FormSection title={t('profile.security')}>
        <ListRow
          icon={Grip}
          title={t('pin.title')}
          detail={t(hasPin ? 'profile.enabled' : 'profile.disabled')}
          onPress={() => navigation.navigate('PinForm')}
        />
        <ListRow
          icon={KeyRound}
          title={t('passwordChange.title')}
          onPress={() => navigation.navigate('PasswordForm')}
        />
        <ListRow
          icon={Smartphone}
          title={t('devices.title')}
          onPress={() => navigation.navigate('DeviceList')}
        />
      </FormSection>
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('signOut.action')}
        onPress={signOut}
      />
    </Screen>
  );
}
