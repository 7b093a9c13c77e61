import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { AdjustmentList } from '../../../components/evv/AdjustmentList';
import { VerifiedTimes } from '../../../components/evv/VerifiedTimes';
import { VisitIdentityCard } from '../../../components/evv/VisitIdentityCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import {
  listAdjustmentKinds,
  listOpenCodes,
} from '../../../domain/exceptionActions';
import {
  useGetVisitVerificationQuery,
  type VisitVerification,
} from '../../../store/api/adjustmentsApi';
import type { ScreenProps } from '../../../types/routes';
import { ConflictSection } from './ConflictSection';
import { LocationSection } from './LocationSection';
import { OpenExceptionCard } from './OpenExceptionCard';

export function VisitVerificationScreen({
  route,
}: ScreenProps<'VisitVerification'>) {
  const { t } = useTranslation('exceptions');
  const query = useGetVisitVerificationQuery(route.params.visitId);
  return (
    <Screen
      title={t('verification.title')}
      subtitle={query.currentData?.visit.patientName}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {verification => <VerificationDetails verification={verification} />}
      </QueryView>
    </Screen>
  );
}

function VerificationDetails({
  verification,
}: {
  verification: VisitVerification;
}) {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const { visit } = verification;
  const visitId = visit.id;
  const openCodes = listOpenCodes(visit);
  const adjustmentKinds = listAdjustmentKinds(visit);

  return (
    <>
      {openCodes.length === 0 && (
        <Notice tone="success" message={t('verification.noExceptions')} />
      )}
      <VisitIdentityCard visit={visit}>
        {visit.submissionCount > 0 && (
          <ListRow
            title={t('verification.openChart')}
            onPress={() =>
              navigation.navigate('QaReview', { visitId }, { pop: true })
            }
          />
        )}
      </VisitIdentityCard>
      {openCodes
        .filter(code => code !== 'sync_conflict')
        .map(code => (
          <OpenExceptionCard
            key={code}
            verification={verification}
            code={code}
          />
        ))}
      <ConflictSection verification={verification} />
      <LocationSection verification={verification} />
      <Section title={t('verification.times')}>
        <VerifiedTimes visit={visit} />
      </Section>
      {visit.adjustments.length > 0 && (
        <Section title={t('verification.adjustments')}>
          <AdjustmentList adjustments={visit.adjustments} />
        </Section>
      )}
      {adjustmentKinds.length > 0 && (
        <Section title={t('verification.corrections')}>
          <Card>
            {adjustmentKinds.map(kind => (
              <ListRow
                key={kind}
                title={t(`actions.${kind}`)}
                onPress={() =>
                  navigation.navigate('AdjustVisit', { visitId, kind })
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
