import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, spacing } from '../theme/tokens';
import { Card } from './Card';
import { Logo } from './Logo';
import { Typography } from './Typography';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Text links under the card. */
  footer?: ReactNode;
}

/** The logo, a title and one card. It needs no navigator. */
export function AuthLayout({
  title,
  subtitle,
  children,
  footer,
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
          <Logo size={72} />
          <Typography role="heading" variant="figure" align="center">
            {title}
          </Typography>
          <Typography colour="secondaryText" align="center">
            {subtitle}
          </Typography>
        </View>
        <Card style={styles.card}>{children}</Card>
        <View>{footer}</View>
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
  card: { gap: spacing.card, padding: spacing.gutter },
});
