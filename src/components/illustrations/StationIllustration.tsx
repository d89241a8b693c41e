import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { STATION_HEIGHT, STATION_WIDTH, StationShape } from './StationShape';

interface StationIllustrationProps {
  width: number;
  /** False draws the display switched off. */
  isLit?: boolean;
}

export function StationIllustration({
  width,
  isLit = true,
}: StationIllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * STATION_HEIGHT) / STATION_WIDTH}
        viewBox={`0 0 ${STATION_WIDTH} ${STATION_HEIGHT}`}
      >
        <StationShape isLit={isLit} />
      </Svg>
    </View>
  );
}
