import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE = 8;
const MAX_VERTICAL_DISTANCE = 12;

/** Reports the `x` of a tap or a horizontal drag, and leaves a vertical drag to the enclosing scroll view. */
export function useSeekGesture(
  onSeek: (x: number) => void,
): ReturnType<typeof useCompetingGestures> {
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE],
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onUpdate: ({ x }) => onSeek(x),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x }) => onSeek(x),
  });
  return useCompetingGestures(pan, tap);
}
