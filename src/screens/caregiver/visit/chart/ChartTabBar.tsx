import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FixedRegion } from '../../../../components/FixedRegion';
import { Icon, type IconSource } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { Typography } from '../../../../components/Typography';
import { colours, radii, sizes, spacing } from '../../../../theme/tokens';
import type { Schemas, Visit } from '../../../../types/api';
import type { ChartTabParams } from '../../../../types/routes/charting';

/** Each tab's icon, and the sections whose comments it shows. */
const CHART_TABS: Record<
  keyof ChartTabParams,
  { icon: IconSource; sections: Schemas['ChartSection'][] }
> = {
  ChartOverview: { icon: House, sections: ['general', 'times', 'signatures'] },
  ChartTasks: { icon: ListChecks, sections: ['tasks'] },
  ChartDiagnoses: { icon: Stethoscope, sections: ['diagnoses'] },
  ChartMedications: { icon: Pill, sections: ['medications'] },
  ChartNotes: { icon: NotebookPen, sections: ['notes'] },
};

interface ChartTabBarProps extends BottomTabBarProps {
  /** A tab with one of these comments gets a dot. */
  comments: Visit['qaComments'];
  onTabPress(): void;
}

export function ChartTabBar({
  state,
  navigation,
  comments,
  onTabPress,
}: ChartTabBarProps) {
  const { t } = useTranslation('charting');

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof ChartTabParams;
    const { icon, sections } = CHART_TABS[name];
    const label = t(`chart.tabs.${name}`);
    const isSelected = index === state.index;
    const hasComment = comments.some(({ section }) =>
      sections.includes(section),
    );
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-selected={isSelected}
        aria-label={hasComment ? t('chart.tabWithComment', { label }) : label}
        onPress={() => {
          onTabPress();
          navigation.navigate(name);
        }}
        style={[styles.tab, isSelected && styles.selected]}
      >
        <View>
          <Icon
            source={icon}
            colour={isSelected ? 'primary' : 'secondaryText'}
          />
          {hasComment && <View style={styles.dot} />}
        </View>
        <Typography
          variant="chip"
          colour={isSelected ? 'text' : 'secondaryText'}
        >
          {label}
        </Typography>
      </Touchable>
    );
  });

  return (
    <FixedRegion style={styles.bar}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs}
        </View>
      </ScrollView>
    </FixedRegion>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colours.surface,
    borderBottomColor: colours.border,
    borderBottomWidth: 1,
  },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderBottomColor: colours.transparent,
    borderBottomWidth: 3,
  },
  selected: { borderBottomColor: colours.primary },
  dot: {
    position: 'absolute',
    top: -2,
    right: -8,
    width: 9,
    height: 9,
    backgroundColor: colours.error,
    borderRadius: radii.full,
  },
});
