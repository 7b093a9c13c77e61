import { StyleSheet, View } from 'react-native';
import { colours } from '../theme/tokens';
import { Logo } from './Logo';

/** The logo alone, as on the native launch screen. */
export function LaunchView() {
  return (
    <View style={styles.container}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.background,
  },
});
