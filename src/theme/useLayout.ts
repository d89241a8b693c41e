import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** Cards form one column: the window is under 360 points wide, or text is large. */
  isSingleColumn: boolean;
  /** Text is so large for the width that a label and its value no longer share a row. */
  isLargeText: boolean;
  /** Pinned bars would leave too little height, so they scroll with the content. */
  isShort: boolean;
}

const MIN_MULTI_COLUMN_WIDTH = 360;
// The limits below apply to the window size divided by the font scale.
const MIN_MULTI_COLUMN_SCALED_WIDTH = 320;
const MIN_ROW_SCALED_WIDTH = 260;
const MIN_PINNED_SCALED_HEIGHT = 480;

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isSingleColumn:
      width < MIN_MULTI_COLUMN_WIDTH ||
      width / fontScale < MIN_MULTI_COLUMN_SCALED_WIDTH,
    isLargeText: width / fontScale < MIN_ROW_SCALED_WIDTH,
    isShort: height / fontScale < MIN_PINNED_SCALED_HEIGHT,
  };
}
