import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsTabScreen } from '../hooks/useIsTabScreen';
import { sizes, spacing } from '../theme/tokens';
import { HeaderTitle } from './HeaderTitle';
import { IconButton } from './IconButton';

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
    <View style={[styles.header, !hasBackButton && styles.indented]}>
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t('actions.back')}
          onPress={navigation.goBack}
        />
      )}
      <HeaderTitle title={title} subtitle={subtitle} />
      {headerAccessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  indented: { paddingLeft: spacing.gutter },
});
