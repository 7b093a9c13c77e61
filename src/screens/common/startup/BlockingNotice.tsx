import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { IconBadge } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';

const REASON_ICONS = {
  accessDenied: ShieldOff,
  crash: TriangleAlert,
  keyLost: KeyRound,
  startupFailed: TriangleAlert,
};

interface BlockingNoticeProps {
  reason: keyof typeof REASON_ICONS;
  onContinue(): void;
}

/** Replaces the whole app with the cause of a failure, advice and one button. */
export function BlockingNotice({ reason, onContinue }: BlockingNoticeProps) {
  const { t } = useTranslation('sync');
  return (
    <AuthLayout
      badge={
        <IconBadge source={REASON_ICONS[reason]} tone="warning" size={72} />
      }
      title={t(`${reason}.title`)}
      subtitle={t(`${reason}.cause`)}
    >
      <Typography>{t(`${reason}.advice`)}</Typography>
      <Button label={t(`${reason}.action`)} onPress={onContinue} />
    </AuthLayout>
  );
}
