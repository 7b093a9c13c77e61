import {
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { SuggestionChips } from './SuggestionChips';

interface FormSuggestionsProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  suggestions: string[];
}

/** Common values that fill the text field `name` in one tap. */
export function FormSuggestions<Values extends FieldValues>({
  form,
  name,
  suggestions,
}: FormSuggestionsProps<Values>) {
  const text: string = useWatch({ control: form.control, name });
  return (
    <SuggestionChips
      suggestions={suggestions}
      text={text}
      onSelect={suggestion =>
        form.setValue(name, suggestion as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
          shouldValidate: true,
        })
      }
    />
  );
}
