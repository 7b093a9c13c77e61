import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  formatTimeZoneName,
  getDeviceTimeZone,
  isUsTimeZone,
  listTimeZones,
} from '../../domain/timeZones';
import { FormSelectField } from '../form/FormSelectField';
import type { FormFieldProps } from '../form/useRequiredField';

/** The list always includes the field's initial zone and the phone's zone. */
export function FormTimeZoneField<Values extends FieldValues>({
  form,
  name,
  hint,
}: Omit<FormFieldProps<Values>, 'label'>) {
  const { t } = useTranslation('organisation');
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const [timeZones] = useState(() =>
    listTimeZones([form.getValues(name), deviceTimeZone]),
  );

  return (
    <FormSelectField
      form={form}
      name={name}
      label={t('fields.timeZone')}
      hint={hint}
      options={timeZones.map(timeZone => ({
        value: timeZone,
        label: isUsTimeZone(timeZone)
          ? t(`timeZones.${timeZone}`)
          : formatTimeZoneName(timeZone),
        detail: timeZone === deviceTimeZone ? t('deviceTimeZone') : undefined,
      }))}
    />
  );
}
