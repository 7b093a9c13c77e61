import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, shadows, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps) {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    backgroundColor: colours.surface,
    borderColor: colours.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colours.border },
});
