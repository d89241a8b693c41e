import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { CurrentStationContext, useStation } from '../hooks/useStations';
import type { StationParams } from './params';

/** Provides the station of a station screen, and leaves the screen when that station is gone. */
export function StationLayout({
  serial,
  children,
}: PropsWithChildren<StationParams>): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const station = useStation(serial);
  // The screen stays mounted during its closing transition.
  const [lastStation, setLastStation] = useState(station);
  if (station && station !== lastStation) {
    setLastStation(station);
  }

  const isGone = station === null;
  useEffect(() => {
    if (isGone && isFocused) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isGone, isFocused, navigation]);

  return (
    lastStation && (
      <CurrentStationContext value={lastStation}>
        {children}
      </CurrentStationContext>
    )
  );
}
