import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReasonName } from '../../../components/evv/useReasonName';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { OptionRow } from '../../../components/OptionRow';
import { QueryScreen } from '../../../components/QueryScreen';
import {
  type ReasonCode,
  useCreateReasonCodeMutation,
  useListReasonCodesQuery,
  useUpdateReasonCodeMutation,
} from '../../../store/api/reasonCodesApi';
import type { ScreenProps } from '../../../types/routes';
import {
  IDENTIFIER_FIELD_PROPS,
  SettingsFormScreen,
} from './SettingsFormScreen';

const NEW_REASON_VALUES = { name: '', stateCode: '', isActive: true };

export function ReasonCodeFormScreen({ route }: ScreenProps<'ReasonCodeForm'>) {
  return 'category' in route.params ? (
    <NewReasonForm {...route.params} />
  ) : (
    <EditReasonForm {...route.params} />
  );
}

function NewReasonForm({ category }: Pick<ReasonCode, 'category'>) {
  const { t } = useTranslation('exportSettings');
  const [createReasonCode] = useCreateReasonCodeMutation();
  return (
    <SettingsFormScreen
      title={t('reasons.add')}
      savedValues={NEW_REASON_VALUES}
      onSave={({ name = '', stateCode }) =>
        createReasonCode({
          body: { category, name, stateCode },
          description: t('reasons.description', { name }),
        }).unwrap()
      }
    >
      {form => <ReasonFields form={form} category={category} />}
    </SettingsFormScreen>
  );
}

function EditReasonForm({ reasonCodeId }: { reasonCodeId: string }) {
  const { t } = useTranslation('exportSettings');
  const getReasonName = useReasonName();
  const [updateReasonCode] = useUpdateReasonCodeMutation();
  const query = useListReasonCodesQuery();
  const currentData = query.currentData?.items.find(
    ({ id }) => id === reasonCodeId,
  );

  return (
    <QueryScreen query={{ ...query, currentData }} title={t('reasons.edit')}>
      {reason => (
        <SettingsFormScreen
          title={t('reasons.edit')}
          savedValues={{
            name: getReasonName(reason),
            stateCode: reason.stateCode ?? '',
            isActive: reason.isActive,
          }}
          onSave={body =>
            updateReasonCode({
              reasonCodeId,
              body,
              description: t('reasons.description', {
                name: getReasonName(reason),
              }),
            }).unwrap()
          }
        >
          {form => (
            <>
              <ReasonFields form={form} category={reason.category} />
              <OptionRow
                role="checkbox"
                label={t('reasons.retire')}
                detail={t('reasons.retireDetail')}
                isSelected={!form.watch('isActive')}
                onPress={() =>
                  form.setValue('isActive', !form.getValues('isActive'), {
                    shouldDirty: true,
                  })
                }
              />
            </>
          )}
        </SettingsFormScreen>
      )}
    </QueryScreen>
  );
}

interface ReasonFieldsProps extends Pick<ReasonCode, 'category'> {
  form: UseFormReturn<typeof NEW_REASON_VALUES>;
}

function ReasonFields({ form, category }: ReasonFieldsProps) {
  const { t } = useTranslation('exportSettings');
  return (
    <FormSection title={t(`reasons.categories.${category}`)}>
      <FormTextField
        form={form}
        name="name"
        nextField="stateCode"
        label={t('fields.reasonName')}
      />
      <FormTextField
        {...IDENTIFIER_FIELD_PROPS}
        form={form}
        name="stateCode"
        enterKeyHint="done"
        label={t('fields.stateCode')}
        hint={t('hints.stateCode')}
      />
    </FormSection>
  );
}
