import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Typography } from './Typography';

export interface PersonRowProps {
  name: string;
  detail?: string;
  chip?: ReactNode;
}

/** An avatar, a name and a secondary line. The chip wraps under a long name. */
export function PersonRow({ name, detail, chip }: PersonRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="heading" style={styles.name}>
            {name}
          </Typography>
          {chip}
        </View>
        {detail ? <Typography variant="caption">{detail}</Typography> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { maxWidth: '100%' },
});
