import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TASK_RESULT_STYLES } from '../../../../components/chart/taskResultStyles';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { Typography } from '../../../../components/Typography';
import {
  colours,
  radii,
  sizes,
  spacing,
  tones,
} from '../../../../theme/tokens';
import type { TaskItem } from '../../../../types/api';

const RECORDED_RESULTS = ['done', 'refused', 'not_done'] as const;

export type RecordedResult = (typeof RECORDED_RESULTS)[number];

interface TaskResultSelectorProps {
  taskName: string;
  value: TaskItem['result'];
  onSelect(result: RecordedResult): void;
}

export function TaskResultSelector({
  taskName,
  value,
  onSelect,
}: TaskResultSelectorProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={taskName} style={styles.group}>
      {RECORDED_RESULTS.map(result => {
        const { icon, tone } = TASK_RESULT_STYLES[result];
        const { foreground, background } = tones[tone];
        const isSelected = result === value;
        const label = t(`taskResults.${result}`);
        return (
          <Touchable
            key={result}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${taskName}: ${label}`}
            onPress={() => onSelect(result)}
            style={[
              styles.option,
              isSelected && {
                backgroundColor: background,
                borderColor: colours[foreground],
              },
            ]}
          >
            {isSelected && (
              <Icon source={icon} colour={foreground} size={sizes.smallIcon} />
            )}
            <Typography
              variant="label"
              colour={isSelected ? foreground : 'secondaryText'}
            >
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: '28%',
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
