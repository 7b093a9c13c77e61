import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { sizes, spacing, tones } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { useSyncSummary } from './useSyncSummary';

export function SyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { needsAttention, icon, tone, title } = useSyncSummary();
  if (!needsAttention || route.name === 'SyncStatus') {
    return null;
  }
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon source={icon} colour={foreground} />
      <Typography variant="label" colour={foreground} style={styles.text}>
        {title}
      </Typography>
      <Icon source={ChevronRight} colour={foreground} />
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
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
