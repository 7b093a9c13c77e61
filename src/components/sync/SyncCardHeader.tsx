import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type Tone } from '../../theme/tokens';
import { IconBadge, type IconSource } from '../Icon';
import { Typography } from '../Typography';

interface SyncCardHeaderProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  detail?: string;
}

export function SyncCardHeader({
  icon,
  tone,
  title,
  detail,
}: SyncCardHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <View aria-live="polite" style={styles.header}>
      {!isLargeText && <IconBadge source={icon} tone={tone} />}
      <View style={styles.text}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {detail ? <Typography variant="caption">{detail}</Typography> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
});
