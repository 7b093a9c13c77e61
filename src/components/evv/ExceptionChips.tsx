import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNPAID_WORK_CODES } from '../../domain/exceptionActions';
import { spacing, type Tone } from '../../theme/tokens';
import type { Schemas } from '../../types/api';
import { StatusChip } from '../StatusChip';

type EvvException = Schemas['EvvExceptionResponse'];

/** An exception that can mean unpaid work is an error; any other is a warning. */
export function getExceptionTone({ code, isAcknowledged }: EvvException): Tone {
  if (isAcknowledged) {
    return 'neutral';
  }
  return UNPAID_WORK_CODES.includes(code) ? 'error' : 'warning';
}

export function ExceptionChips({ exceptions }: { exceptions: EvvException[] }) {
  const { t } = useTranslation('exceptions');
  if (exceptions.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {exceptions.map(exception => {
        const label = t(`codes.${exception.code}`);
        return (
          <StatusChip
            key={exception.code}
            icon={exception.isAcknowledged ? Check : Flag}
            tone={getExceptionTone(exception)}
            label={
              exception.isAcknowledged ? t('acknowledged', { label }) : label
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
