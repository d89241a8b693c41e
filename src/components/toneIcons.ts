import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../theme/colors';
import type { IconComponent } from './Icon';

/** The default icon of a message, so that color is never its only signal. */
export const toneIcons: Record<Tone, IconComponent> = {
  secondary: Info,
  accent: CircleCheck,
  info: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
};
