import { useNavigation } from '@react-navigation/native';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/rootReducer';
import { showToast } from '../../../store/toastSlice';

/** A guarded form that dispatches `saveValues`, shows `savedText` and closes its screen. */
export function useAccountForm<Values extends FieldValues>(
  defaultValues: Values,
  saveValues: (values: NoInfer<Values>) => AppThunk,
  savedText: string,
) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  function closeScreen(toastText: string): void {
    dispatch(showToast({ text: toastText }));
    disableGuard();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, async values => {
    await dispatch(saveValues(values));
    closeScreen(savedText);
  });
  return { form, submission, closeScreen };
}
