import { StyleSheet, View } from 'react-native';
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
  return (
    <View aria-live="polite" style={styles.header}>
      <IconBadge source={icon} tone={tone} />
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
