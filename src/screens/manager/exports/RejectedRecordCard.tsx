import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { useReasonName } from '../../../components/evv/useReasonName';
import { ListRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { getRejectionFix } from '../../../domain/stateExport';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session/sessionSlice';
import type { Schemas } from '../../../types/api';

interface RejectedRecordCardProps {
  record: Schemas['RejectedRecord'];
  adminNames: string[];
}

/** Lists why a record would be rejected. Each reason opens its fix, or else the card says whom to ask. */
export function RejectedRecordCard({
  record,
  adminNames,
}: RejectedRecordCardProps) {
  const { t } = useTranslation('stateExport');
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const getReasonName = useReasonName();
  const isAdmin = useAppSelector(selectRole) === 'admin';
  const rejections = record.codes.map(code => {
    const { route, needsAdmin } = getRejectionFix(code, record.id);
    return { code, route, canFix: isAdmin || !needsAdmin };
  });

  return (
    <Card>
      <View accessible>
        <Typography variant="caption">
          {t(`recordTypes.${record.type}`)}
          {record.visitStart && ` · ${formatDateTime(record.visitStart)}`}
        </Typography>
        <Typography variant="heading">
          {getReasonName({
            name: record.name,
            defaultKey: record.defaultReasonKey ?? null,
          })}
        </Typography>
      </View>
      <Divider />
      {rejections.map(({ code, route, canFix }) =>
        canFix ? (
          <ListRow
            key={code}
            title={t(`rejections.${code}.title`)}
            detail={t(`rejections.${code}.fix`)}
            onPress={() =>
              navigation.dispatch(
                CommonActions.navigate(route.name, route.params),
              )
            }
          />
        ) : (
          <View key={code} accessible>
            <Typography variant="bodyStrong">
              {t(`rejections.${code}.title`)}
            </Typography>
            <Typography variant="caption">
              {t('askAdmin', { names: adminNames.join(', ') })}
            </Typography>
          </View>
        ),
      )}
    </Card>
  );
}
