import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColourName,
  colours,
  radii,
  sizes,
  type Tone,
  tones,
} from '../theme/tokens';

/** A component from `lucide-react-native/icons/<name>`. */
export type IconSource = ComponentType<{ size: number; color: string }>;

interface IconProps {
  source: IconSource;
  colour?: ColourName;
  size?: number;
}

/** A decorative icon. The control or the text beside it carries the label. */
export function Icon({
  source: Source,
  colour = 'secondaryText',
  size = sizes.icon,
}: IconProps) {
  return (
    <View aria-hidden>
      <Source size={size} color={colours[colour]} />
    </View>
  );
}

interface IconBadgeProps {
  source: IconSource;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({
  source,
  tone = 'neutral',
  size = 40,
}: IconBadgeProps) {
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      <Icon source={source} colour={tones[tone].foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
