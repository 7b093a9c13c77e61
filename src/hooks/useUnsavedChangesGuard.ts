import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before the screen closes with unsaved input. Call the returned function after a save, before leaving. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
