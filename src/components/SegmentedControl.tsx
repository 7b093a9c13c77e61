import { StyleSheet, View } from 'react-native';
import {
  colours,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
} from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** The part of the row that the segments share equally. Longer labels and the gaps take the rest. */
const MIN_ROW_PERCENT = 80;

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** `tone` and `icon` show while the segment is selected. */
  tone: Tone;
  icon?: IconSource;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value | undefined;
  /** Also called for the segment that is already selected. */
  onSelect(value: Value): void;
}

/** One choice among a few, as a full-width row of buttons that wraps at large font sizes. */
export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map(segment => {
        const { foreground, background } = tones[segment.tone];
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel}
            onPress={() => onSelect(segment.value)}
            style={[
              styles.segment,
              { minWidth: `${MIN_ROW_PERCENT / segments.length}%` },
              isSelected && {
                backgroundColor: background,
                borderColor: colours[foreground],
              },
            ]}
          >
            {isSelected && segment.icon && (
              <Icon
                source={segment.icon}
                colour={foreground}
                size={sizes.smallIcon}
              />
            )}
            <Typography
              variant="label"
              colour={isSelected ? foreground : 'secondaryText'}
            >
              {segment.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colours.surface,
    borderColor: colours.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
