import Send from 'lucide-react-native/icons/send';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS } from '../../../components/account/inputProps';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/FormTextField';
import { Screen } from '../../../components/Screen';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useInviteStaffMutation } from '../../../store/api/staffApi';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { RoleSection } from './RoleSection';

export function InviteStaffScreen({ navigation }: ScreenProps<'InviteStaff'>) {
  const { t } = useTranslation('organisation');
  const showWriteResult = useWriteFeedback();
  const [inviteStaff] = useInviteStaffMutation();
  const form = useForm<Schemas['InviteStaffRequest']>({
    defaultValues: { email: '', role: 'caregiver' },
  });
  const roleField = useController({
    control: form.control,
    name: 'role',
  }).field;
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async body => {
      const email = body.email.trim();
      const result = await inviteStaff({
        body,
        description: t('invite.description', { email }),
      }).unwrap();
      showWriteResult(result, t('invite.sent', { email }));
      disableGuard();
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={t('invite.title')}
      errorMessage={errorMessage}
      actionBar={
        <Button
          icon={Send}
          label={t('invite.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          form={form}
          name="email"
          label={t('fields.email')}
          hint={t('hints.email')}
          autoComplete="off"
          enterKeyHint="done"
        />
      </Card>
      <RoleSection value={roleField.value} onChange={roleField.onChange} />
    </Screen>
  );
}
