import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FilterChips } from '../FilterChips';
import { OptionSheet } from '../OptionSheet';
import type { Option } from '../types';
import { FieldFrame } from './FieldFrame';
import { PickerField } from './PickerField';
import { type FormFieldProps, useRequiredField } from './useRequiredField';

interface FormSelectFieldProps<
  Values extends FieldValues,
> extends FormFieldProps<Values> {
  options: Option<string | number>[];
  /** `pills` shows a few short options inline. */
  presentation?: 'sheet' | 'pills';
  placeholder?: string;
}

export function FormSelectField<Values extends FieldValues>({
  form,
  name,
  options,
  presentation = 'sheet',
  placeholder,
  ...fieldProps
}: FormSelectFieldProps<Values>) {
  const { value, onChange, errorMessage } = useRequiredField({
    form,
    name,
    isOptional: fieldProps.isOptional,
  });
  const [isOpen, setIsOpen] = useState(false);

  if (presentation === 'pills') {
    return (
      <FieldFrame {...fieldProps} errorMessage={errorMessage}>
        <FilterChips options={options} value={value} onChange={onChange} />
      </FieldFrame>
    );
  }
  return (
    <>
      <PickerField
        {...fieldProps}
        errorMessage={errorMessage}
        valueText={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
