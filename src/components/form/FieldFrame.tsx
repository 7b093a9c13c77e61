import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../Typography';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** A label above an input, and its error or hint beneath it. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Typography variant="label">
        {isOptional ? t('optionalLabel', { label }) : label}
      </Typography>
      {children}
      {errorMessage ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="caption"
          colour="error"
        >
          {errorMessage}
        </Typography>
      ) : null}
      {hint && !errorMessage ? (
        <Typography variant="caption">{hint}</Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
