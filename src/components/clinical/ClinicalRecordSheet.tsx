import type { ReactNode } from 'react';
import { type Path, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../form/FormSelectField';
import { FormSheet } from '../form/FormSheet';
import { OptionRow } from '../OptionRow';

export interface ClinicalSheetProps<Item, Body> {
  /** The record to edit, or undefined to add one. */
  record?: Item;
  /** Shown under the title, since the sheet can cover the screen's header. */
  patientName?: string;
  /** `body.version` is the record's version when the sheet opened. The sheet closes when the promise resolves. */
  onSave(body: Body): Promise<unknown>;
  onClose(): void;
}

type ClinicalValues = { status: string; isEnteredInError: boolean };

interface ClinicalRecordSheetProps<
  Values extends ClinicalValues,
> extends ClinicalSheetProps<object, Values> {
  kind: keyof typeof INACTIVE_STATUSES;
  form: UseFormReturn<Values>;
  children: ReactNode;
}

const INACTIVE_STATUSES = {
  diagnosis: 'resolved',
  medication: 'discontinued',
} as const;

/** The part that the diagnosis and medication forms share. An existing record gets its status controls. */
export function ClinicalRecordSheet<Values extends ClinicalValues>({
  kind,
  form,
  record,
  patientName,
  onSave,
  onClose,
  children,
}: ClinicalRecordSheetProps<Values>) {
  const { t } = useTranslation('clinical');
  const { field: errorField } = useController({
    control: form.control,
    name: 'isEnteredInError' as Path<Values>,
  });
  const { isDirty } = form.formState;

  return (
    <FormSheet
      title={t(`${kind}.${record ? 'editTitle' : 'addTitle'}`)}
      subtitle={patientName}
      form={form}
      // An unchanged record is not saved: its new version would conflict with other users' queued edits.
      onSubmit={async values => isDirty && onSave(values)}
      onClose={onClose}
    >
      {record && (
        <FormSelectField
          form={form}
          name={'status' as Path<Values>}
          label={t('status')}
          presentation="pills"
          options={(['active', INACTIVE_STATUSES[kind]] as const).map(
            value => ({
              value,
              label: t(`states.${value}`),
            }),
          )}
        />
      )}
      {children}
      {record && (
        <OptionRow
          role="checkbox"
          label={t('states.entered_in_error')}
          detail={t('enteredInErrorHint')}
          isSelected={Boolean(errorField.value)}
          onPress={() => errorField.onChange(!errorField.value)}
        />
      )}
    </FormSheet>
  );
}
