import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone, tones } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import type { LabelledAction } from './types';
import { Typography } from './Typography';

const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: LabelledAction;
}

/** A tinted status banner. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: NoticeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon source={icon ?? TONE_ICONS[tone]} colour={foreground} />
      <View style={styles.text}>
        {title ? (
          <Typography variant="heading" colour={foreground}>
            {title}
          </Typography>
        ) : null}
        <Typography colour={foreground}>{message}</Typography>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  text: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
