import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import { AddButton } from './AddButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import type { LabelledAction } from './types';

interface ListScreenProps
  extends ScreenHeaderProps, Omit<ScreenFrameProps, 'header'> {
  addAction?: LabelledAction;
}

/** A titled screen whose child scrolls by itself, such as a `PagedList`. */
export function ListScreen({
  children,
  addAction,
  actionBar,
  errorMessage,
  ...headerProps
}: ListScreenProps) {
  return (
    <ScreenFrame
      header={<ScreenHeader {...headerProps} />}
      actionBar={actionBar}
      errorMessage={errorMessage}
    >
      {children}
      {addAction && <AddButton style={styles.addButton} {...addAction} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  addButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
  },
});
