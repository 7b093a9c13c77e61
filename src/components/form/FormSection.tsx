import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Typography } from '../Typography';

export function FormSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Typography
        role="heading"
        variant="label"
        colour="secondaryText"
        style={styles.title}
      >
        {title}
      </Typography>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
  title: { letterSpacing: 0.5, textTransform: 'uppercase' },
  card: { gap: spacing.card },
});
