import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { hideToast, selectToastMessage } from '../store/toastSlice';
import { colours, radii, shadows, spacing } from '../theme/tokens';
import { Typography } from './Typography';

const MIN_DURATION_MS = 3_000;
const DURATION_PER_CHARACTER_MS = 70;

/** Clears the tab bar with its raised button, and an action bar. */
const BOTTOM_OFFSET = 92;

/** Shows the store's toast message. An error is at the top, where the keyboard cannot hide it. */
export function Toast() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector(selectToastMessage);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = Math.max(
      MIN_DURATION_MS,
      message.text.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(() => dispatch(hideToast()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  return (
    message && (
      <View
        role="status"
        style={[
          styles.toast,
          message.isError
            ? [styles.error, { top: insets.top + spacing.sm }]
            : { bottom: insets.bottom + BOTTOM_OFFSET },
        ]}
      >
        <Typography variant="bodyStrong" colour="onPrimary">
          {message.text}
        </Typography>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    backgroundColor: colours.text,
    borderRadius: radii.input,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colours.error },
});
