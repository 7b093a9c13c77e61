import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from '../hooks/useIsTabScreen';
import { colours, spacing } from '../theme/tokens';
import { FixedRegion } from './FixedRegion';
import { Notice } from './Notice';
import { SyncBanner } from './sync/SyncBanner';

export interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
  /** The buttons of the sticky bar at the bottom. */
  actionBar?: ReactNode;
  /** A failed save, shown above `actionBar`. */
  errorMessage?: string;
}

/** The layout of every screen: safe area, header, sync banner, content and action bar, clear of the keyboard. */
export function ScreenFrame({
  header,
  children,
  actionBar,
  errorMessage,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <FixedRegion>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          {header}
        </View>
        <SyncBanner />
      </FixedRegion>
      <View
        style={[styles.content, !actionBar && { marginBottom: bottomInset }]}
      >
        {children}
      </View>
      {actionBar ? (
        <FixedRegion
          style={[
            styles.actionBar,
            { paddingBottom: spacing.md + bottomInset },
          ]}
        >
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {actionBar}
        </FixedRegion>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.background },
  header: {
    backgroundColor: colours.surface,
    borderBottomColor: colours.border,
    borderBottomWidth: 1,
  },
  content: { flex: 1 },
  actionBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colours.surface,
    borderTopColor: colours.border,
    borderTopWidth: 1,
  },
});
