import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { InfoRow } from '../InfoRow';

interface ActionRowProps extends ComponentProps<typeof InfoRow> {
  action?: ComponentProps<typeof IconButton>;
}

/** An `InfoRow` with a round button that acts on its value. */
export function ActionRow({ action, ...infoProps }: ActionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.info}>
        <InfoRow {...infoProps} />
      </View>
      {action && (
        <View style={styles.button}>
          <IconButton colour="primary" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  info: { flex: 1 },
  button: { backgroundColor: colours.primaryTint, borderRadius: radii.full },
});
