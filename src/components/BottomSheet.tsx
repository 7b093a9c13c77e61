import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, radii, spacing } from '../theme/tokens';
import { FixedRegion } from './FixedRegion';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';
import { ModalLayer } from './modal/ModalLayer';
import { Toast } from './Toast';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons that stay visible under the content. */
  actionBar?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. The sheet then takes the full height. */
  hasList?: boolean;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  onClose,
  children,
  actionBar,
  hasList,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            hasList && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          <FixedRegion style={styles.header}>
            <HeaderTitle title={title} subtitle={subtitle} />
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          </FixedRegion>
          {hasList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {actionBar ? (
            <FixedRegion style={[styles.content, styles.actionBar]}>
              {actionBar}
            </FixedRegion>
          ) : null}
        </View>
        {/* The modal's native window covers the app's own toast. */}
        <Toast />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  sheet: {
    flexShrink: 1,
    backgroundColor: colours.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.card,
  },
  actionBar: {
    paddingTop: spacing.md,
    borderTopColor: colours.border,
    borderTopWidth: 1,
  },
});
