import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectPendingCount } from '../../store/sync/queueSelectors';
import { selectIsReachable } from '../../store/sync/syncSlice';
import { colours, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

export function SyncBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isReachable = useAppSelector(selectIsReachable);
  const pendingCount = useAppSelector(selectPendingCount);
  if (isReachable || pendingCount === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.banner}
    >
      <Icon source={CloudOff} colour="warning" />
      <Typography variant="label" colour="warning">
        {t('banner.pending', { count: pendingCount })}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colours.warningTint,
  },
});
