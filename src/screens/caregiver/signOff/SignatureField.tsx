import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { MAX_SIGNATURE_PATH_LENGTH } from '../../../domain/limits';
import { spacing } from '../../../theme/tokens';
import type { Schemas } from '../../../types/api';
import { SignaturePad } from './SignaturePad';
import type { SignatureState } from './useSignatureDraft';

interface SignatureFieldProps {
  signer: Schemas['Signer'];
  signerName: string;
  signature: SignatureState;
  /** Shows an empty pad as an error. */
  isRequested?: boolean;
  onDrawingChange(isDrawing: boolean): void;
}

/** The pad with the signer's name, its error and a Clear button. */
export function SignatureField({
  signer,
  signerName,
  signature,
  isRequested,
  onDrawingChange,
}: SignatureFieldProps) {
  const { t } = useTranslation('charting');
  const [isFull, setIsFull] = useState(false);
  const { svgPath } = signature.input;

  function findErrorMessage(): string | undefined {
    if (isFull) {
      return t('signature.full');
    }
    if (signature.isOutdated) {
      return t('signature.outdated');
    }
    if (svgPath === '') {
      return isRequested ? t('errors.signature_required') : undefined;
    }
    return signature.entry ? undefined : t('errors.signature_too_small');
  }

  function changePath(nextPath: string): void {
    const isTooLong = nextPath.length > MAX_SIGNATURE_PATH_LENGTH;
    setIsFull(isTooLong);
    if (!isTooLong) {
      signature.updateInput({ svgPath: nextPath });
    }
  }

  const errorMessage = findErrorMessage();
  return (
    <View>
      <SignaturePad
        label={t('signature.padLabel', { name: signerName })}
        testID={`signature-pad-${signer}`}
        svgPath={svgPath}
        onStrokeStart={() => onDrawingChange(true)}
        onStrokeEnd={strokePath => {
          onDrawingChange(false);
          changePath(svgPath + strokePath);
        }}
      />
      <View style={styles.footer}>
        {errorMessage ? (
          <Typography
            role="alert"
            variant="caption"
            colour="error"
            style={styles.caption}
          >
            {errorMessage}
          </Typography>
        ) : (
          <Typography variant="caption" style={styles.caption}>
            {t('signature.signAbove', { name: signerName })}
          </Typography>
        )}
        <Button
          variant="link"
          icon={Eraser}
          label={t('signature.clear')}
          isDisabled={svgPath === ''}
          onPress={() => changePath('')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  caption: { flex: 1 },
});
