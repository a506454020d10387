import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';

import { confirmDiscard } from '@/modals/confirmAction';

/** Keys of the routes whose form is saved. Not React state, because the form navigates before its next render. */
const savedRouteKeys = new Set<string>();

/** Asks before the close button, Android Back or the iOS back swipe discards the screen's input. */
export function useDiscardConfirmation(isDirty: boolean): void {
  const navigation = useNavigation();
  const route = useRoute();

  usePreventRemove(isDirty, async ({ data }) => {
    if (savedRouteKeys.delete(route.key) || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

type FormExit = {
  /** Goes back without asking. */
  closeForm: () => void;
  /** Lets the next navigation, such as `replace`, remove the form without asking. */
  markFormSaved: () => void;
};

export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const route = useRoute();

  function markFormSaved(): void {
    savedRouteKeys.add(route.key);
  }

  function closeForm(): void {
    markFormSaved();
    navigation.goBack();
  }

  return { closeForm, markFormSaved };
}
