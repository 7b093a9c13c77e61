import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { parseBirthDate } from '../../domain/birthDate';
import type { DemographicValues } from '../../domain/patientForm';
import { FormSection } from '../form/FormSection';
import { FormTextField } from '../form/FormTextField';
import { useBirthDateFormat } from './useBirthDateFormat';

/** Digits with separators and a return key. */
const DIGITS_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

/** The name, birth date, phone and address of a patient or a referral. It needs a `FormProvider`. */
export function DemographicFields({
  addressNotice,
}: {
  addressNotice?: ReactNode;
}) {
  const { t } = useTranslation('patients');
  const form = useFormContext<DemographicValues>();
  const { today, formatBirthDate } = useBirthDateFormat();
  const birthDate = parseBirthDate(
    useWatch({ control: form.control, name: 'dob' }),
    today,
  ).date;
  const nameProps = {
    form,
    autoCapitalize: 'words',
    autoCorrect: false,
  } as const;

  function validateBirthDate(text: string): string | undefined {
    const { errorCode } = parseBirthDate(text, today);
    return errorCode && t(`errors.${errorCode}`);
  }

  return (
    <>
      <FormSection title={t('form.patientSection')}>
        <FormTextField
          {...nameProps}
          name="firstName"
          nextField="lastName"
          label={t('fields.firstName')}
        />
        <FormTextField
          {...nameProps}
          name="lastName"
          nextField="dob"
          label={t('fields.lastName')}
        />
        <FormTextField
          form={form}
          name="dob"
          nextField="phone"
          label={t('fields.dob')}
          placeholder={t('fields.dobPlaceholder')}
          hint={birthDate ? formatBirthDate(birthDate) : t('fields.dobHint')}
          keyboardType={DIGITS_KEYBOARD}
          autoCorrect={false}
          validate={validateBirthDate}
        />
        <FormTextField
          form={form}
          name="phone"
          nextField="addressLine1"
          label={t('fields.phone')}
          inputMode="tel"
          isOptional
        />
      </FormSection>
      <FormSection title={t('form.addressSection')}>
        <FormTextField
          {...nameProps}
          name="addressLine1"
          nextField="addressLine2"
          label={t('fields.addressLine1')}
        />
        <FormTextField
          {...nameProps}
          name="addressLine2"
          nextField="city"
          label={t('fields.addressLine2')}
          isOptional
        />
        <FormTextField
          {...nameProps}
          name="city"
          nextField="state"
          label={t('fields.city')}
        />
        <FormTextField
          {...nameProps}
          name="state"
          nextField="postalCode"
          label={t('fields.state')}
          autoCapitalize="characters"
        />
        <FormTextField
          form={form}
          name="postalCode"
          label={t('fields.postalCode')}
          keyboardType={DIGITS_KEYBOARD}
          enterKeyHint="done"
        />
        {addressNotice}
      </FormSection>
    </>
  );
}
