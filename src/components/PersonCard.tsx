import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { PersonRow, type PersonRowProps } from './PersonRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface PersonCardProps extends PersonRowProps {
  onPress(): void;
  /** Chips under the name. */
  flags?: ReactNode[];
  /** Under a hairline: `time` on the left, and `actionLabel` for `onPress` on the right. */
  time?: string;
  actionLabel?: string;
  /** Further controls, outside the area that `onPress` covers. */
  children?: ReactNode;
}

export function PersonCard({
  onPress,
  flags = [],
  time,
  actionLabel,
  children,
  ...person
}: PersonCardProps) {
  return (
    <Card>
      <Touchable onPress={onPress} hitSlop={spacing.md} style={styles.summary}>
        <PersonRow {...person} />
        {flags.some(Boolean) && <View style={styles.flags}>{flags}</View>}
        {time ? (
          <>
            <Divider />
            <View style={styles.footer}>
              <Icon source={Clock} size={sizes.smallIcon} />
              <Typography variant="caption" style={styles.time}>
                {time}
              </Typography>
              <Typography
                variant="label"
                colour="primary"
                align="right"
                style={styles.action}
              >
                {actionLabel}
              </Typography>
              <Icon
                source={ChevronRight}
                colour="primary"
                size={sizes.smallIcon}
              />
            </View>
          </>
        ) : null}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.md,
  },
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { flex: 1 },
  action: { maxWidth: '40%' },
});
