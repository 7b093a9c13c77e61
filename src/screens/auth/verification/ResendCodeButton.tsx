import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppDispatch } from '../../../store/hooks';
import {
  type CodePurpose,
  requestCode,
} from '../../../store/session/accountThunks';
import { showToast } from '../../../store/toastSlice';
import { sizes } from '../../../theme/tokens';

const SECOND_MS = 1_000;

/** A new code replaces the previous one, so that one first gets time to arrive. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  purpose: CodePurpose;
  email: string;
}

export function ResendCodeButton({ purpose, email }: ResendCodeButtonProps) {
  const { t } = useTranslation('account');
  const { language } = useLanguage();
  const dispatch = useAppDispatch();
  const timeMs = useCurrentTime(SECOND_MS);
  const [requestedAtMs, setRequestedAtMs] = useState(timeMs);
  const remainingSeconds = Math.ceil(
    (requestedAtMs + RESEND_DELAY_MS - timeMs) / SECOND_MS,
  );
  const [resendCode, isSending] = useAsyncAction(async () => {
    await dispatch(requestCode(purpose, { email, language }));
    setRequestedAtMs(timeMs);
    dispatch(showToast({ text: t('code.resent') }));
  });

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <Typography variant="caption" align="center">
          {t('code.resendCountdown', { seconds: remainingSeconds })}
        </Typography>
      </View>
    );
  }
  return (
    <Button
      variant="link"
      label={t('code.resend')}
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
