import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type ClinicalRecord,
  describeClinicalContent,
  sortClinicalRecords,
} from '../../domain/clinicalRecords';
import { Card, Divider } from '../Card';
import { IconButton } from '../IconButton';
import { StatusChip } from '../StatusChip';
import { Typography } from '../Typography';
import { ClinicalSummary } from './ClinicalSummary';

export interface ClinicalRecordListProps<Item> {
  records: readonly Item[];
  /** Adds an edit button to each record. */
  onEdit?(record: Item): void;
  /** The ids of the records with a change that the server has not acknowledged. */
  pendingIds?: readonly string[];
}

export function ClinicalRecordList<Item extends ClinicalRecord>({
  records,
  onEdit,
  pendingIds = [],
  emptyText,
}: ClinicalRecordListProps<Item> & { emptyText: string }) {
  const { t } = useTranslation('clinical');
  return (
    <Card>
      {records.length === 0 && (
        <Typography colour="secondaryText">{emptyText}</Typography>
      )}
      {sortClinicalRecords(records).map((record, index) => (
        <Fragment key={record.id}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <ClinicalSummary content={record}>
              {pendingIds.includes(record.id) && (
                <StatusChip icon={CloudUpload} label={t('pending')} />
              )}
            </ClinicalSummary>
            {onEdit && (
              <IconButton
                icon={Pencil}
                colour="primary"
                label={t('editRecord', {
                  name: describeClinicalContent(record).title,
                })}
                onPress={() => onEdit(record)}
              />
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
