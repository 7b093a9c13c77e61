import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountUnreadNotificationsQuery } from '../../store/api/notificationsApi';
import { colours, radii, sizes, spacing } from '../../theme/tokens';
import { IconBadge } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const MAX_DISPLAYED_COUNT = 99;

export function AlertBell() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const unreadCount =
    useCountUnreadNotificationsQuery().currentData?.unreadCount ?? 0;
  const countText =
    unreadCount > MAX_DISPLAYED_COUNT
      ? `${MAX_DISPLAYED_COUNT}+`
      : String(unreadCount);

  return (
    <Touchable
      aria-label={unreadCount > 0 ? t('bellLabel', { countText }) : t('title')}
      onPress={() => navigation.navigate('Alerts')}
      style={styles.button}
    >
      <IconBadge source={Bell} size={44} />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="chip"
            colour="onPrimary"
            maxFontSizeMultiplier={1.2}
          >
            {countText}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colours.error,
    borderColor: colours.surface,
    borderRadius: radii.full,
    borderWidth: 2,
  },
});
