import {
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { FilterChips } from '../FilterChips';

interface FormSuggestionsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  suggestions: string[];
}

/** Common values that fill the text field `name` in one tap. They are hidden while it holds other text. */
export function FormSuggestions<Values extends FieldValues>({
  form,
  name,
  suggestions,
}: FormSuggestionsProps<Values>) {
  const text: string = useWatch({ control: form.control, name });
  if (text && !suggestions.includes(text)) {
    return null;
  }
  return (
    <FilterChips
      options={suggestions.map(label => ({ value: label, label }))}
      value={text}
      onChange={suggestion =>
        form.setValue(name, suggestion as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}
