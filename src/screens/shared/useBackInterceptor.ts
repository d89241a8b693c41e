import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the header's Back, Android's back button and the iOS swipe call `onBack` instead
 * of leaving the screen. Other actions pass: they come from a removed station or from a screen above.
 */
export function useBackInterceptor(
  isEnabled: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(action);
    } else {
      navigation.dispatch(action);
    }
  });
}
