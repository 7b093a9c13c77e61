import Plus from 'lucide-react-native/icons/plus';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colours, radii, shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ADD_BUTTON_SIZE = 56;

interface AddButtonProps {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function AddButton({ label, onPress, style }: AddButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon source={Plus} colour="onPrimary" size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    backgroundColor: colours.primary,
    borderRadius: radii.full,
    boxShadow: shadows.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
