import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertIcon } from '../../../components/alerts/AlertIcon';
import { FixedRegion } from '../../../components/FixedRegion';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import type { PushNotification } from '../../../services/push';
import { colours, radii, shadows, spacing } from '../../../theme/tokens';

const DISPLAY_DURATION_MS = 7_000;

interface AlertBannerProps {
  notification: PushNotification;
  onOpen(): void;
  onDismiss(): void;
}

export function AlertBanner({
  notification,
  onOpen,
  onDismiss,
}: AlertBannerProps) {
  const { t } = useTranslation('alerts');
  const insets = useSafeAreaInsets();
  const title = t(`types.${notification.type}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, onDismiss, title]);

  return (
    <FixedRegion style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Touchable onPress={onOpen} style={styles.content}>
        <AlertIcon type={notification.type} />
        <View style={styles.text}>
          <Typography variant="heading">{title}</Typography>
          <Typography variant="caption">
            {t(`types.${notification.type}.message`)}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        colour="secondaryText"
        label={t('dismiss')}
        onPress={onDismiss}
      />
    </FixedRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.inputBorder,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
