import { useTranslation } from 'react-i18next';
import { PASSWORD_INPUT_PROPS } from '../../../components/account/inputProps';
import {
  EMPTY_PIN_VALUES,
  NewPinFields,
} from '../../../components/account/NewPinFields';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { Button } from '../../../components/Button';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasPin } from '../../../store/lock/lockSlice';
import { saveUnlockPin } from '../../../store/lock/unlockRecordThunks';
import { changePin } from '../../../store/lock/unlockThunks';
import { useAccountForm } from './useAccountForm';

export function PinFormScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { dialogs } = useServices();
  const dispatch = useAppDispatch();
  const hasPin = useAppSelector(selectHasPin);
  const { form, submission, closeScreen } = useAccountForm(
    { password: '', ...EMPTY_PIN_VALUES },
    changePin,
    t('pin.saved'),
  );
  const [removePin] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('pin.removeTitle'),
      message: t('pin.removeMessage'),
      confirmLabel: t('pin.remove'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) {
      await dispatch(saveUnlockPin(null));
      closeScreen(t('pin.removed'));
    }
  });

  return (
    <Screen
      title={t('pin.title')}
      actionBar={
        <SubmitButton label={t('pin.submit')} submission={submission} />
      }
    >
      <Typography colour="secondaryText">{t('pin.explanation')}</Typography>
      <FormSection title={t(hasPin ? 'pin.change' : 'pin.create')}>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          form={form}
          name="password"
          nextField="pin"
          label={t('fields.currentPassword')}
        />
        <NewPinFields form={form} />
      </FormSection>
      {hasPin && (
        <Button
          variant="destructive"
          label={t('pin.remove')}
          onPress={removePin}
        />
      )}
    </Screen>
  );
}
