import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EMPTY_PIN_VALUES,
  NewPinFields,
} from '../../../components/account/NewPinFields';
import { SubmitButton } from '../../../components/account/SubmitButton';
import { AuthLayout } from '../../../components/AuthLayout';
import { Button } from '../../../components/Button';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAppDispatch } from '../../../store/hooks';
import { saveUnlockPin } from '../../../store/lock/unlockRecordThunks';
import { closePinOffer } from '../../../store/lock/unlockThunks';

export function PinOfferScreen() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: EMPTY_PIN_VALUES });
  const submission = useFormSubmit(form, async ({ pin }) => {
    await dispatch(saveUnlockPin(pin));
    dispatch(closePinOffer());
  });

  return (
    <AuthLayout
      title={t('pinOffer.title')}
      subtitle={t('pinOffer.message')}
      footer={
        <Button
          variant="link"
          label={t('pinOffer.decline')}
          onPress={() => dispatch(closePinOffer())}
        />
      }
    >
      <NewPinFields form={form} />
      <SubmitButton label={t('pin.submit')} submission={submission} />
    </AuthLayout>
  );
}
