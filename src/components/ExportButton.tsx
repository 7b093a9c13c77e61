import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { FileExport } from '../hooks/useFileExport';
import { useAppSelector } from '../store/hooks';
import { selectIsReachable } from '../store/sync/syncSlice';
import { Button } from './Button';
import { Notice } from './Notice';

interface ExportButtonProps {
  label: string;
  fileExport: FileExport;
  onPress(): void;
  isDisabled?: boolean;
}

/** An action bar's export button, with the progress, failed and offline states of `fileExport`. */
export function ExportButton({
  label,
  fileExport: { isExporting, errorMessage },
  ...buttonProps
}: ExportButtonProps) {
  const { t } = useTranslation();
  const isReachable = useAppSelector(selectIsReachable);
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      {!isReachable && !errorMessage && !isExporting && (
        <Notice
          tone="warning"
          icon={WifiOff}
          message={t('fileExport.offline')}
        />
      )}
      <Button
        {...buttonProps}
        label={isExporting ? t('fileExport.preparing') : label}
        icon={Share}
        isLoading={isExporting}
      />
    </>
  );
}
