import { StyleSheet } from 'react-native';
import { colours, radii, sizes, spacing, textStyles } from '../../theme/tokens';

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.input,
    borderColor: colours.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  focused: { borderColor: colours.primary },
  invalid: { borderColor: colours.error },
  text: {
    flex: 1,
    minWidth: 0,
    padding: spacing.md,
    color: colours.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
