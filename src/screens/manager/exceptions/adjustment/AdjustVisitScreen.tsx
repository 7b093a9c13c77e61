import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { Notice } from '../../../../components/Notice';
import { FormServiceTypeField } from '../../../../components/organisations/FormServiceTypeField';
import { QueryScreen } from '../../../../components/QueryScreen';
import {
  buildAdjustmentRequest,
  buildInitialValues,
  getInitialPeriod,
  resolvePeriod,
} from '../../../../domain/adjustmentForm';
import {
  type AdjustmentKind,
  listAcknowledgeableCodes,
} from '../../../../domain/exceptionActions';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import {
  useAdjustVisitMutation,
  useGetVisitVerificationQuery,
  type VisitVerification,
} from '../../../../store/api/adjustmentsApi';
import type { RootRouteParams, ScreenProps } from '../../../../types/routes';
import { LocationSection } from '../LocationSection';
import {
  ExceptionCodeFields,
  NoteFields,
  PaperChartFields,
  PeriodFields,
} from './AdjustmentFields';
import { AdjustmentFormScreen } from './AdjustmentFormScreen';

const KINDS_WITH_TIMES: AdjustmentKind[] = [
  'correction',
  'manual_clock_out',
  'paper_visit',
  'conflict_conversion',
];

export function AdjustVisitScreen({
  route: { params },
}: ScreenProps<'AdjustVisit'>) {
  const { t } = useTranslation('exceptions');
  const query = useGetVisitVerificationQuery(params.visitId);
  return (
    <QueryScreen query={query} title={t(`actions.${params.kind}`)}>
      {verification => (
        <AdjustVisitForm verification={verification} params={params} />
      )}
    </QueryScreen>
  );
}

interface AdjustVisitFormProps {
  verification: VisitVerification;
  params: RootRouteParams['AdjustVisit'];
}

function AdjustVisitForm({ verification, params }: AdjustVisitFormProps) {
  const { t } = useTranslation('exceptions');
  const { timeZone } = useDateFormat();
  const [adjustVisit] = useAdjustVisitMutation();
  const { visit } = verification;
  const { kind } = params;
  const target = { ...params, visit };
  // A field that the manager has not edited follows the visit, so saving cannot undo another user's change.
  const form = useForm({
    values: buildInitialValues(target, timeZone),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const period = resolvePeriod(
    form.watch(),
    timeZone,
    getInitialPeriod(target),
  );
  const title = t(`actions.${kind}`);
  const caregiverName =
    visit.notes.find(({ id }) => id === params.noteId)?.authorName ??
    visit.caregiverName;

  return (
    <AdjustmentFormScreen
      kind={kind}
      visit={visit}
      form={form}
      period={KINDS_WITH_TIMES.includes(kind) ? period : undefined}
      onSubmit={values =>
        adjustVisit({
          visitId: visit.id,
          body: buildAdjustmentRequest(target, values, period),
          description: `${title}: ${visit.patientName}`,
        }).unwrap()
      }
    >
      <Notice message={t(`consequences.${kind}`, { name: caregiverName })} />
      {KINDS_WITH_TIMES.includes(kind) && (
        <PeriodFields
          form={form}
          period={period}
          isStartFixed={kind === 'manual_clock_out'}
          hasEnd={kind !== 'correction' || visit.actualEnd !== null}
        />
      )}
      {kind === 'correction' && (
        <FormSection title={t('form.billingSection')}>
          <FormServiceTypeField form={form} currentId={visit.serviceTypeId} />
        </FormSection>
      )}
      {kind === 'paper_visit' && <PaperChartFields form={form} />}
      {kind === 'addendum' && <NoteFields form={form} />}
      {kind === 'acknowledgement' && (
        <>
          <ExceptionCodeFields
            form={form}
            codes={listAcknowledgeableCodes(visit)}
          />
          <LocationSection verification={verification} />
        </>
      )}
    </AdjustmentFormScreen>
  );
}
