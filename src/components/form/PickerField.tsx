import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon, type IconSource } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { inputStyles } from './inputStyles';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  onPress(): void;
  placeholder?: string;
  icon?: IconSource;
}

/** Looks like an input, and opens a picker. Its accessibility label is "label: value". */
export function PickerField({
  valueText,
  onPress,
  placeholder = '',
  icon = ChevronDown,
  ...fieldProps
}: PickerFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          inputStyles.box,
          styles.box,
          fieldProps.errorMessage ? inputStyles.invalid : null,
        ]}
      >
        <Typography
          colour={valueText ? 'text' : 'secondaryText'}
          style={styles.value}
        >
          {valueText || placeholder}
        </Typography>
        <Icon source={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.sm, padding: spacing.md },
  value: { flex: 1 },
});
