import type { ReactElement } from 'react';

import { Card, type Option, Select, Toggle } from './controls';

/** How the page draws its phones. The control server knows none of this. */
export interface Display {
  size: { width: number; height: number };
  colorScheme: 'dark' | 'light';
  hasSecondPhone: boolean;
}

export const DEFAULT_DISPLAY: Display = {
  size: { width: 390, height: 844 },
  colorScheme: 'dark',
  hasSecondPhone: false,
};

const SIZES: Option<Display['size']>[] = [
  ['Small, 320 × 568', { width: 320, height: 568 }],
  ['Medium, 390 × 844', DEFAULT_DISPLAY.size],
  ['Large, 430 × 932', { width: 430, height: 932 }],
];

const COLOR_SCHEMES: Option<Display['colorScheme']>[] = [
  ['Dark', 'dark'],
  ['Light', 'light'],
];

export function DisplayCard({
  display,
  onChange,
}: {
  display: Display;
  onChange(display: Display): void;
}): ReactElement {
  return (
    <Card title="Display">
      <Toggle
        label="Second phone"
        value={display.hasSecondPhone}
        onChange={hasSecondPhone => onChange({ ...display, hasSecondPhone })}
      />
      <Select
        label="Screen"
        value={display.size}
        options={SIZES}
        onChange={size => onChange({ ...display, size })}
      />
      <Select
        label="System appearance"
        value={display.colorScheme}
        options={COLOR_SCHEMES}
        onChange={colorScheme => onChange({ ...display, colorScheme })}
      />
    </Card>
  );
}
