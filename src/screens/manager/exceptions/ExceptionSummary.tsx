import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getExceptionTone } from '../../../components/evv/ExceptionChips';
import { StatusChip } from '../../../components/StatusChip';
import { Typography } from '../../../components/Typography';
import type { ExceptionCode } from '../../../domain/exceptionActions';
import { spacing } from '../../../theme/tokens';

/** The name of an open exception, and what it means. */
export function ExceptionSummary({ code }: { code: ExceptionCode }) {
  const { t } = useTranslation('exceptions');
  return (
    <View style={styles.summary}>
      <StatusChip
        icon={Flag}
        tone={getExceptionTone({ code, isAcknowledged: false })}
        label={t(`codes.${code}`)}
      />
      <Typography colour="secondaryText">
        {t(`explanations.${code}`)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { width: '100%', gap: spacing.xs },
});
