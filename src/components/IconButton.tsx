import { StyleSheet } from 'react-native';
import { type ColourName, radii, sizes } from '../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
  colour?: ColourName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour = 'text',
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon source={icon} colour={colour} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
