import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, fontScales, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Logo } from './Logo';
import { Typography } from './Typography';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Text links under the card. */
  footer?: ReactNode;
  /** Replaces the logo. */
  badge?: ReactNode;
  /** A small control in the top right corner. */
  accessory?: ReactNode;
}

/** The logo, a title and one card. It needs no navigator. */
export function AuthLayout({
  title,
  subtitle,
  children,
  footer,
  badge = <Logo size={72} />,
  accessory,
}: AuthLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.gutter + insets.bottom },
        ]}
      >
        <View style={styles.heading}>
          <View style={styles.badge}>{badge}</View>
          <Typography
            role="heading"
            variant="figure"
            maxFontSizeMultiplier={fontScales.limited}
            align="center"
          >
            {title}
          </Typography>
          <Typography colour="secondaryText" align="center">
            {subtitle}
          </Typography>
        </View>
        <Card style={styles.card}>{children}</Card>
        <View>{footer}</View>
        <View style={styles.accessory}>{accessory}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  badge: { marginBottom: spacing.xs },
  accessory: { position: 'absolute', top: spacing.xs, right: spacing.card },
  card: { gap: spacing.card, padding: spacing.gutter },
});
