import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';

/** Lays a list's filter pills out in one row, which scrolls through the screen's gutters. */
export function PillRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
