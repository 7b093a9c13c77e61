import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTabScreen } from '../hooks/useIsTabScreen';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A control at the right of the title. */
  headerAccessory?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerAccessory,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = !useIsTabScreen() && navigation.canGoBack();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={[styles.titles, !hasBackButton && styles.indented]}>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {headerAccessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: spacing.md },
});
