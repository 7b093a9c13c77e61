import type { Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { extractDigits, PIN_LENGTH } from '../../domain/credentials';
import { FormTextField } from '../form/FormTextField';
import { PIN_INPUT_PROPS } from './inputProps';

export const EMPTY_PIN_VALUES = { pin: '', repeatedPin: '' };

/** A new PIN and its repetition. */
export function NewPinFields<Values extends typeof EMPTY_PIN_VALUES>({
  form,
}: {
  form: UseFormReturn<Values>;
}) {
  const { t } = useTranslation('account');
  return (
    <>
      <FormTextField
        {...PIN_INPUT_PROPS}
        form={form}
        name={'pin' as Path<Values>}
        nextField={'repeatedPin' as Path<Values>}
        label={t('fields.newPin')}
        validate={pin =>
          pin.length === PIN_LENGTH && extractDigits(pin) === pin
            ? undefined
            : t('validation.digitCount', { length: PIN_LENGTH })
        }
      />
      <FormTextField
        {...PIN_INPUT_PROPS}
        form={form}
        name={'repeatedPin' as Path<Values>}
        label={t('fields.repeatedPin')}
        enterKeyHint="done"
        validate={repeatedPin =>
          repeatedPin === form.getValues().pin
            ? undefined
            : t('validation.pinMismatch')
        }
      />
    </>
  );
}
