import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

type ScreenProps = ScreenHeaderProps &
  ScrollContentProps &
  Pick<ScreenFrameProps, 'actionBar' | 'errorMessage'>;

/** A titled screen that scrolls: a detail page or a form. */
export function Screen({
  title,
  subtitle,
  headerAccessory,
  actionBar,
  errorMessage,
  ...contentProps
}: ScreenProps) {
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          headerAccessory={headerAccessory}
        />
      }
      actionBar={actionBar}
      errorMessage={errorMessage}
    >
      <ScrollContent {...contentProps} />
    </ScreenFrame>
  );
}
