import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Makes the header's Back, Android's back button and the iOS swipe call `onBack`. With null they leave the screen. */
export function useStepBack(onBack: (() => void) | null): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== null, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) {
      onBack?.();
    } else {
      navigation.dispatch(action);
    }
  });
}
