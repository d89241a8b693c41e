import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

/** Decorative: the enclosing control has the `radio` role and `aria-checked`. */
export function RadioIndicator({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return isSelected ? (
    <Icon icon={CircleCheck} tone="accent" size={24} />
  ) : (
    <Icon icon={Circle} tone="secondary" size={24} />
  );
}
