import { useState } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { PickerField } from '../form/PickerField';
import {
  type FormFieldProps,
  useRequiredField,
} from '../form/useRequiredField';
import { MemberPickerSheet } from './MemberPickerSheet';

interface FormMemberFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  /** The field that holds the selected member's name. `name` holds their uid. */
  displayNameField: Path<Values>;
  placeholder: string;
  includesDeactivated?: boolean;
}

export function FormMemberField<Values extends FieldValues>({
  form,
  name,
  displayNameField,
  includesDeactivated,
  ...fieldProps
}: FormMemberFieldProps<Values>) {
  const uid = useRequiredField({ form, name });
  const displayName = useController({
    control: form.control,
    name: displayNameField,
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={displayName.value}
        errorMessage={uid.errorMessage}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerSheet
          title={fieldProps.label}
          includesDeactivated={includesDeactivated}
          selectedUid={uid.value}
          onSelect={member => {
            displayName.onChange(member.displayName);
            uid.onChange(member.uid);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
