import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

/** A longer title gets a smaller font, so that two lines hold a long name on a narrow phone. */
const MAX_LARGE_TITLE_LENGTH = 26;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
}

/** The text in the header of a screen or a sheet. */
export function HeaderTitle({ title, subtitle }: HeaderTitleProps) {
  return (
    <View style={styles.container}>
      <Typography
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        numberOfLines={2}
      >
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="caption" numberOfLines={2}>
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
