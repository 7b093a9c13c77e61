import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { recordActivity } from '../../store/lock/idleThunks';
import { colours } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { inputStyles } from './inputStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onChange'> {
  ref?: Ref<TextInput>;
}

/** Autofill is off unless `autoComplete` is set: most fields hold a patient's details, not the user's. */
export function TextField({
  label,
  isOptional,
  hint,
  errorMessage,
  secureTextEntry,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={errorMessage}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          errorMessage ? inputStyles.invalid : null,
        ]}
      >
        <TextInput
          aria-label={label}
          autoComplete="off"
          placeholderTextColor={colours.secondaryText}
          {...(secureTextEntry && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onChange={() => dispatch(recordActivity())}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            colour="secondaryText"
            label={t(
              isRevealed ? 'actions.hidePassword' : 'actions.showPassword',
            )}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
});
