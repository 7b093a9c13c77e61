import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme/tokens';
import type { Signature } from '../../types/api';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { SignatureDrawing } from './SignatureDrawing';

interface SignatureViewProps {
  signature: Pick<Signature, 'signer' | 'signedAt'> &
    Partial<Pick<Signature, 'svgPath' | 'unableReason'>>;
  signerName: string;
}

/** A read-only card with a signature, or with the reason why the patient could not sign. */
export function SignatureView({ signature, signerName }: SignatureViewProps) {
  const { t } = useTranslation('charting');
  const { formatDateTime } = useDateFormat();
  const title = t(`signature.title.${signature.signer}`);
  return (
    <Card style={styles.card}>
      <Typography variant="label">{title}</Typography>
      {signature.svgPath ? (
        <View
          accessible
          role="img"
          aria-label={`${title}: ${signerName}`}
          style={styles.drawing}
        >
          <SignatureDrawing svgPaths={[signature.svgPath]} />
        </View>
      ) : (
        <Notice
          tone="warning"
          title={t('signature.unable')}
          message={signature.unableReason ?? ''}
        />
      )}
      <Typography variant="caption">
        {signerName} · {formatDateTime(signature.signedAt)}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  drawing: { width: '100%', maxWidth: 360, alignSelf: 'center' },
});
