import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { sizes, spacing, type Tone } from '../theme/tokens';
import { Icon, IconBadge, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  onPress(): void;
  detail?: string;
  icon?: IconSource;
  tone?: Tone;
  accessory?: ReactNode;
}

/** A row in a card or a sheet that opens something. */
export function ListRow({
  title,
  onPress,
  detail,
  icon,
  tone,
  accessory,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {icon && !isLargeText && <IconBadge source={icon} tone={tone} />}
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        {detail ? <Typography variant="caption">{detail}</Typography> : null}
      </View>
      {accessory ? <View>{accessory}</View> : null}
      <Icon source={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
