import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../../../components/ExportButton';
import { OptionRow } from '../../../../components/OptionRow';
import { type QueryState, QueryView } from '../../../../components/QueryView';
import { Screen } from '../../../../components/Screen';
import { Typography } from '../../../../components/Typography';
import type { FileExport } from '../../../../hooks/useFileExport';

interface ChartExportFormProps<Subject> {
  /** Loads the visit or the patient whose charts are exported. */
  query: QueryState<Subject>;
  children(subject: Subject): ReactNode;
  fileExport: FileExport;
  onExport(includesPhotos: boolean): void;
  isDisabled?: boolean;
}

export function ChartExportForm<Subject>({
  query,
  children,
  fileExport,
  onExport,
  isDisabled,
}: ChartExportFormProps<Subject>) {
  const { t } = useTranslation('chartPdf');
  const [includesPhotos, setIncludesPhotos] = useState(false);

  function togglePhotos(): void {
    setIncludesPhotos(!includesPhotos);
    fileExport.clearError();
  }

  return (
    <Screen
      title={t('title')}
      actionBar={
        query.currentData !== undefined && (
          <ExportButton
            label={t('export')}
            fileExport={fileExport}
            isDisabled={isDisabled}
            onPress={() => onExport(includesPhotos)}
          />
        )
      }
    >
      <QueryView query={query}>
        {subject => (
          <>
            {children(subject)}
            <OptionRow
              role="checkbox"
              label={t('includePhotos')}
              detail={t('includePhotosDetail')}
              isSelected={includesPhotos}
              onPress={togglePhotos}
            />
            <Typography variant="caption">{t('contents')}</Typography>
            <Typography variant="caption">{t('privacy')}</Typography>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
