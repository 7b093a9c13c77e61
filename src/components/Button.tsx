import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type ColourName,
  colours,
  radii,
  sizes,
  spacing,
} from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { foreground: 'onPrimary', backgroundColor: colours.primary },
  secondary: { foreground: 'primary', backgroundColor: colours.primaryTint },
  destructive: { foreground: 'error', backgroundColor: colours.errorTint },
  link: { foreground: 'primary', backgroundColor: colours.transparent },
} satisfies Record<string, { foreground: ColourName; backgroundColor: string }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { foreground, backgroundColor } = VARIANTS[variant];
  const isLink = variant === 'link';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isLink && styles.link, { backgroundColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colours[foreground]} />
      ) : (
        icon && (
          <Icon
            source={icon}
            colour={foreground}
            size={isLink ? sizes.smallIcon : sizes.icon}
          />
        )
      )}
      <Typography
        variant={isLink ? 'label' : 'heading'}
        colour={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
