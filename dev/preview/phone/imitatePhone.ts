import './phone.css';

import type { PhoneSettings } from '../../control/api';
import { setFontScale } from './fontScale';

/** Gives the page a phone's fonts, safe-area insets and text size. */
export function imitatePhone({
  platform = 'android',
  fontScale = 1,
}: Partial<PhoneSettings>): void {
  document.documentElement.dataset.platform = platform;
  setFontScale(fontScale);
}
