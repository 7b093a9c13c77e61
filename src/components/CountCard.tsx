import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { IconBadge, type IconSource } from './Icon';
import { Typography } from './Typography';

interface CountCardProps {
  icon: IconSource;
  figure: number | string;
  label: string;
  tone?: Tone;
  onPress?(): void;
}

export function CountCard({
  icon,
  figure,
  label,
  tone,
  onPress,
}: CountCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.figureRow}>
        <IconBadge source={icon} tone={tone} />
        <Typography variant="figure">{figure}</Typography>
      </View>
      <Typography variant="label" colour="secondaryText">
        {label}
      </Typography>
    </Card>
  );
}

/** Lays `CountCard`s out in two columns. */
export function CountGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
