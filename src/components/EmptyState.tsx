import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { Button } from './Button';
import { IconBadge, type IconSource } from './Icon';
import type { LabelledAction } from './types';
import { Typography } from './Typography';

export interface EmptyStateProps {
  icon: IconSource;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge source={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        <Typography colour="secondaryText" align="center">
          {message}
        </Typography>
      </View>
      {action && (
        <Button variant="secondary" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.card,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: '100%', gap: spacing.xs },
  action: { paddingHorizontal: spacing.xl },
});
