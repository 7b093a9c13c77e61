import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon source={icon} colour={foreground} size={14} />}
      <Typography variant="chip" colour={foreground} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
