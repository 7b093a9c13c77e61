import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PIN_INPUT_PROPS } from '../../../components/account/inputProps';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { extractDigits, PIN_LENGTH } from '../../../domain/credentials';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useAppDispatch } from '../../../store/hooks';
import { unlockWithPin } from '../../../store/lock/unlockThunks';

/** Submits on the last digit, and empties the field after a wrong PIN. */
export function PinUnlockForm() {
  const { t } = useTranslation('account');
  const { getErrorMessage } = useErrorMessage();
  const dispatch = useAppDispatch();
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [submitPin, isSubmitting] = useAsyncAction(
    async (digits: string) =>
      digits.length === PIN_LENGTH
        ? dispatch(unlockWithPin(digits))
        : setErrorMessage(t('validation.digitCount', { length: PIN_LENGTH })),
    error => {
      setPin('');
      setErrorMessage(getErrorMessage(error));
    },
  );

  function handleChangeText(text: string): void {
    const digits = extractDigits(text);
    setPin(digits);
    setErrorMessage(undefined);
    if (digits.length === PIN_LENGTH) {
      submitPin(digits);
    }
  }

  return (
    <>
      <TextField
        {...PIN_INPUT_PROPS}
        label={t('fields.pin')}
        value={pin}
        onChangeText={handleChangeText}
        errorMessage={errorMessage}
      />
      <Button
        label={t('unlock.submit')}
        onPress={() => submitPin(pin)}
        isLoading={isSubmitting}
      />
    </>
  );
}
