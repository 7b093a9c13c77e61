import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../theme/tokens';
import { Typography } from './Typography';

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return `${letters[0]}${letters.length > 1 ? letters.at(-1) : ''}`.toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Typography
        variant={size > 50 ? 'title' : 'heading'}
        colour="primary"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primaryTint,
    borderRadius: radii.full,
  },
});
