import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getZonedTime } from '../domain/time';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAppSelector } from '../store/hooks';
import {
  selectOrganisation,
  selectTimeZone,
  selectUser,
} from '../store/session/sessionSlice';
import { sizes, spacing } from '../theme/tokens';
import { AlertBell } from './alerts/AlertBell';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useAppSelector(selectUser)?.displayName ?? '';
  const organisationName = useAppSelector(selectOrganisation)?.name;
  const { hour } = getZonedTime(
    useCurrentTime(),
    useAppSelector(selectTimeZone),
  );

  return (
    <View style={styles.header}>
      <Avatar name={displayName} />
      <Touchable
        aria-label={t('switchOrganisation', { name: organisationName })}
        onPress={() => navigation.navigate('OrganisationPicker')}
        style={styles.identity}
      >
        <Typography variant="caption" numberOfLines={1}>
          {t(`greeting.${getDayPeriod(hour)}`)}
        </Typography>
        <Typography variant="heading" numberOfLines={1}>
          {displayName}
        </Typography>
        <View style={styles.organisation}>
          <Typography
            variant="label"
            colour="primary"
            style={styles.organisationName}
            numberOfLines={1}
          >
            {organisationName}
          </Typography>
          <Icon source={ChevronDown} colour="primary" size={sizes.smallIcon} />
        </View>
      </Touchable>
      <AlertBell />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  identity: { flex: 1 },
  organisation: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  organisationName: { flexShrink: 1 },
});
