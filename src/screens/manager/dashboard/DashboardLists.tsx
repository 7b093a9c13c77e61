import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import type { Dashboard } from '../../../store/api/dashboardApi';
import { IncidentCard } from './IncidentCard';
import { InProgressVisitCard } from './InProgressVisitCard';
import { LateVisitCard } from './LateVisitCard';

interface PreviewSectionProps {
  listName: 'late' | 'incidents' | 'in_progress';
  totalCount: number;
  onSeeAll(): void;
  children: ReactElement[];
}

function PreviewSection({
  listName,
  totalCount,
  onSeeAll,
  children,
}: PreviewSectionProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const title = t(`lists.${listName}.title`);
  if (totalCount === 0) {
    return (
      <Section title={title}>
        <Card>
          <Typography variant="bodyStrong">
            {t(`lists.${listName}.emptyTitle`)}
          </Typography>
          <Typography variant="caption">
            {t(`lists.${listName}.emptyMessage`)}
          </Typography>
        </Card>
      </Section>
    );
  }
  const seeAllAction = { label: t('common:actions.seeAll'), onPress: onSeeAll };
  return (
    <Section
      title={t('sectionTitle', { title, total: totalCount })}
      action={totalCount > children.length ? seeAllAction : undefined}
    >
      {children}
    </Section>
  );
}

export function DashboardLists({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useNavigation();
  return (
    <>
      {dashboard.lateVisitCount > 0 && (
        <PreviewSection
          listName="late"
          totalCount={dashboard.lateVisitCount}
          onSeeAll={() =>
            navigation.navigate('DashboardVisitList', { visitState: 'late' })
          }
        >
          {dashboard.lateVisits.map(visit => (
            <LateVisitCard key={visit.id} visit={visit} />
          ))}
        </PreviewSection>
      )}
      {dashboard.incidentCount > 0 && (
        <PreviewSection
          listName="incidents"
          totalCount={dashboard.incidentCount}
          onSeeAll={() => navigation.navigate('IncidentList')}
        >
          {dashboard.incidents.map(incident => (
            <IncidentCard key={incident.id} incident={incident} />
          ))}
        </PreviewSection>
      )}
      <PreviewSection
        listName="in_progress"
        totalCount={dashboard.inProgressVisitCount}
        onSeeAll={() =>
          navigation.navigate('DashboardVisitList', {
            visitState: 'in_progress',
          })
        }
      >
        {dashboard.inProgressVisits.map(visit => (
          <InProgressVisitCard key={visit.id} visit={visit} />
        ))}
      </PreviewSection>
    </>
  );
}
