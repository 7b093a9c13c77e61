import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: keyof typeof ICONS;
  detail?: string;
  /** Read-only content under the label. */
  children?: ReactNode;
}

/** A selectable card: a radio button or a checkbox. */
export function OptionRow({
  label,
  isSelected,
  onPress,
  role = 'radio',
  detail,
  children,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        source={ICONS[role][isSelected ? 'selected' : 'unselected']}
        colour={isSelected ? 'primary' : 'secondaryText'}
        size={22}
      />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{label}</Typography>
        {detail ? <Typography variant="caption">{detail}</Typography> : null}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colours.surface,
    borderColor: colours.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  selected: {
    backgroundColor: colours.primaryTint,
    borderColor: colours.primary,
  },
  text: { flex: 1, gap: 2 },
});
