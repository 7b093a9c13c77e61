import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { colours, radii, spacing } from '../../../theme/tokens';
import type { Schemas } from '../../../types/api';

export function VerificationRateCard({
  dayCount,
  finishedCount,
  verifiedCount,
}: Schemas['VerificationRateResponse']) {
  const { t } = useTranslation('dashboard');
  if (finishedCount === 0) {
    return null;
  }
  // Rounding down never shows a state's threshold as met when it is not.
  const percentage =
    `${Math.floor((100 * verifiedCount) / finishedCount)}%` as const;
  return (
    <Section title={t('verification.title')}>
      <Card>
        <View style={styles.row}>
          <Typography variant="figure">{percentage}</Typography>
          <View style={styles.track}>
            <View style={[styles.bar, { width: percentage }]} />
          </View>
        </View>
        <Typography variant="caption">
          {t('verification.detail', {
            count: finishedCount,
            verifiedCount,
            dayCount,
          })}
        </Typography>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: {
    flex: 1,
    backgroundColor: colours.primaryTint,
    borderRadius: radii.full,
  },
  bar: {
    height: spacing.sm,
    backgroundColor: colours.primary,
    borderRadius: radii.full,
  },
});
