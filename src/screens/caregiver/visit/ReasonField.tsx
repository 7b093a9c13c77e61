import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { TextField } from '../../../components/form/TextField';

interface ReasonFieldProps {
  commonReasons: string[];
  value: string;
  errorMessage: string | undefined;
  onChange(value: string): void;
}

/** A text field with common reasons under it. They are hidden while it holds other text. */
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
      {(!value.trim() || commonReasons.includes(value)) && (
        <FilterChips
          options={commonReasons.map(reason => ({
            value: reason,
            label: reason,
          }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
