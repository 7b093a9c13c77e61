import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ClinicalContent,
  describeClinicalContent,
  getClinicalState,
} from '../../domain/clinicalRecords';
import { spacing } from '../../theme/tokens';
import { StatusChip } from '../StatusChip';
import { Typography } from '../Typography';

const STATE_TONES = {
  resolved: 'success',
  discontinued: 'warning',
  entered_in_error: 'error',
} as const;

interface ClinicalSummaryProps {
  content: ClinicalContent;
  /** Further lines under the values. */
  children?: ReactNode;
}

/** One version of a diagnosis or a medication. An entry made in error is struck through. */
export function ClinicalSummary({ content, children }: ClinicalSummaryProps) {
  const { t } = useTranslation('clinical');
  const { title, detail } = describeClinicalContent(content);
  const state = getClinicalState(content);
  const textStyle = content.isEnteredInError && styles.struckThrough;
  return (
    <View style={styles.summary}>
      {state !== 'active' && (
        <StatusChip label={t(`states.${state}`)} tone={STATE_TONES[state]} />
      )}
      <Typography
        variant="bodyStrong"
        colour={state === 'active' ? 'text' : 'secondaryText'}
        style={textStyle}
      >
        {title}
      </Typography>
      <Typography colour="secondaryText" style={textStyle}>
        {detail}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  struckThrough: { textDecorationLine: 'line-through' },
});
