import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Lays buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
