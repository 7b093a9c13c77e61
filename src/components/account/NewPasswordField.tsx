import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { FormTextField } from '../form/FormTextField';
import type { FormFieldProps } from '../form/useRequiredField';
import { PASSWORD_INPUT_PROPS } from './inputProps';

export function NewPasswordField<Values extends FieldValues>(
  fieldProps: FormFieldProps<Values> & { onSubmitEditing(): void },
) {
  const { t } = useTranslation('account');
  const { getCodeMessage } = useErrorMessage();
  return (
    <FormTextField
      {...PASSWORD_INPUT_PROPS}
      {...fieldProps}
      hint={t('fields.newPasswordHint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="go"
      validate={password =>
        password.length < MIN_PASSWORD_LENGTH
          ? getCodeMessage('string_too_short', MIN_PASSWORD_LENGTH)
          : undefined
      }
    />
  );
}
