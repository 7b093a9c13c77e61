import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconSource;
}

export function Pill({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
}: PillProps) {
  const colour = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon source={icon} colour={colour} size={sizes.smallIcon} />}
        <Typography variant="label" colour={colour} style={styles.label}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Lays pills out in rows that wrap. */
export function PillGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    backgroundColor: colours.surface,
    borderColor: colours.inputBorder,
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  selected: { backgroundColor: colours.primary, borderColor: colours.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
