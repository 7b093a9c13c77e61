import { useTranslation } from 'react-i18next';
import { SuggestionChips } from '../../../components/form/SuggestionChips';
import { TextField } from '../../../components/form/TextField';

interface ReasonFieldProps {
  commonReasons: string[];
  value: string;
  errorMessage: string | undefined;
  onChange(value: string): void;
}

/** A text field with common reasons under it. */
export function ReasonField({
  commonReasons,
  value,
  errorMessage,
  onChange,
}: ReasonFieldProps) {
  const { t } = useTranslation('charting');
  return (
    <>
      <TextField
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        enterKeyHint="done"
        value={value}
        errorMessage={errorMessage}
        onChangeText={onChange}
      />
      <SuggestionChips
        suggestions={commonReasons}
        text={value}
        onSelect={onChange}
      />
    </>
  );
}
