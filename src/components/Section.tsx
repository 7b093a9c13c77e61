import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import type { LabelledAction } from './types';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  action?: LabelledAction;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="heading" style={styles.title}>
          {title}
        </Typography>
        {action && (
          <Button
            variant="link"
            accessibilityLabel={`${action.label}: ${title}`}
            style={styles.action}
            {...action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { maxWidth: '50%', marginVertical: -spacing.md },
});
