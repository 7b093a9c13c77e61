import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { spacing } from '../theme/tokens';

export interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?(): PromiseLike<unknown>;
  isScrollEnabled?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ScrollContent({
  children,
  onRefresh,
  isScrollEnabled = true,
  scrollRef,
}: ScrollContentProps) {
  const [refreshContent, isRefreshing] = useAsyncAction(async () =>
    onRefresh?.(),
  );
  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={isScrollEnabled}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshContent}
          />
        )
      }
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
