import { StyleSheet, View } from 'react-native';
import { type ColourName, spacing } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Typography } from './Typography';

interface InfoRowProps {
  label: string;
  value: string;
  icon?: IconSource;
  colour?: ColourName;
}

/** A read-only labelled value. */
export function InfoRow({ label, value, icon, colour }: InfoRowProps) {
  return (
    <View accessible style={styles.row}>
      {icon && <Icon source={icon} colour={colour} />}
      <View style={styles.text}>
        <Typography variant="caption">{label}</Typography>
        <Typography colour={colour}>{value}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
