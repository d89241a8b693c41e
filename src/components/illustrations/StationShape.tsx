import { type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { enclosureColors } from '../../theme/colors';

export const STATION_WIDTH = 160;
export const STATION_HEIGHT = 132;

const SEGMENT_OFFSETS = [58, 73, 88, 103, 118];
const OUTLET_OFFSETS = [36, 66];
const USB_OFFSETS = [92, 104];

/** The station as an SVG group of `STATION_WIDTH` by `STATION_HEIGHT` units. */
export function StationShape({ isLit }: { isLit: boolean }): ReactElement {
  const bodyGradientId = useId();
  const {
    bodyTop,
    bodyBottom,
    edge,
    handle,
    recess,
    contact,
    display,
    segment,
  } = enclosureColors;
  const light = isLit ? segment : edge;
  return (
    <G>
      <Defs>
        <LinearGradient id={bodyGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={bodyTop} />
          <Stop offset="1" stopColor={bodyBottom} />
        </LinearGradient>
      </Defs>
      <Path
        d="M38 28V17a13 13 0 0 1 13-13h58a13 13 0 0 1 13 13v11"
        fill="none"
        stroke={handle}
        strokeWidth={7}
      />
      <Rect x={58} width={44} height={9} rx={4.5} fill={edge} />
      <Rect x={22} y={122} width={22} height={10} rx={4} fill={edge} />
      <Rect x={116} y={122} width={22} height={10} rx={4} fill={edge} />
      <Rect y={54} width={STATION_WIDTH} height={42} rx={4} fill={light} />
      <Rect
        x={4}
        y={24}
        width={152}
        height={103}
        rx={20}
        fill={`url(#${bodyGradientId})`}
        stroke={edge}
        strokeWidth={1.5}
      />
      <Rect
        x={18}
        y={37}
        width={124}
        height={40}
        rx={11}
        fill={display}
        stroke={recess}
        strokeWidth={2}
      />
      <Path
        d="M41 45 30 59h8l-2 10 11-14h-8z"
        fill={light}
        stroke={light}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {SEGMENT_OFFSETS.map((x, index) => (
        <Rect
          key={x}
          x={x}
          y={47}
          width={11}
          height={20}
          rx={3}
          fill={light}
          opacity={index < 4 ? 1 : 0.25}
        />
      ))}
      {OUTLET_OFFSETS.map(x => (
        <G key={x}>
          <Circle cx={x} cy={101} r={12} fill={recess} stroke={edge} />
          <Path
            d={`M${x - 4} 96v6m8-6v6m-4 5v.1`}
            stroke={contact}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </G>
      ))}
      <Circle cx={97} cy={101} r={8} fill={recess} stroke={edge} />
      <Circle cx={97} cy={101} r={2.5} fill={light} />
      {USB_OFFSETS.map(y => (
        <Rect
          key={y}
          x={115}
          y={y}
          width={22}
          height={7}
          rx={3.5}
          fill={recess}
          stroke={edge}
        />
      ))}
    </G>
  );
}
