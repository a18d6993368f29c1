import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `goBack` is set, the back button and the swipe gesture call it instead of leaving the screen. */
export function useStepBack(goBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(goBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) goBack?.();
    else navigation.dispatch(action);
  });
}
