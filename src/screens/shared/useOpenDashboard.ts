import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that replaces every screen above the first with a station's Dashboard. */
export function useOpenDashboard(): (serial: string) => void {
  const navigation = useNavigation();
  return useCallback(
    serial =>
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [
            ...state.routes.slice(0, 1),
            { name: 'Dashboard', params: { serial } },
          ],
        }),
      ),
    [navigation],
  );
}
