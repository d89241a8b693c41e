import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import type { Tone } from '../theme/colors';
import { Icon } from './Icon';

interface RadioIndicatorProps {
  isSelected: boolean;
  /** The tone of the selected state. */
  tone?: Tone;
}

/** Decorative: the enclosing control has the `radio` role and `aria-checked`. */
export function RadioIndicator({
  isSelected,
  tone = 'accent',
}: RadioIndicatorProps): ReactElement {
  return isSelected ? (
    <Icon icon={CircleCheck} tone={tone} size={24} />
  ) : (
    <Icon icon={Circle} tone="secondary" size={24} />
  );
}
