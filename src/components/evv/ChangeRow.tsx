import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Typography } from '../Typography';

interface ChangeRowProps {
  label: string;
  value: string | null;
  previousValue?: string | null;
}

/** A labelled value, with the value that it replaced. */
export function ChangeRow({ label, value, previousValue }: ChangeRowProps) {
  const { t } = useTranslation('exceptions');
  return (
    <View accessible>
      <Typography variant="caption">{label}</Typography>
      <Typography variant="bodyStrong">{value}</Typography>
      {previousValue ? (
        <Typography variant="caption" colour="warning">
          {t('adjustment.previousValue', { value: previousValue })}
        </Typography>
      ) : null}
    </View>
  );
}
