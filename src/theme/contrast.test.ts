import type { Tone } from './colors';
import { heroThemes, themes } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const TONES: Tone[] = ['secondary', 'accent', 'info', 'warning', 'danger'];

function parseChannel(color: string, index: number) {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2) || 'ff', 16) / 255;
}

/** WCAG relative luminance of `color` composited over the opaque `surface`. */
function getLuminance(color: string, surface = color) {
  const alpha = parseChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value =
      parseChannel(color, index) * alpha +
      parseChannel(surface, index) * (1 - alpha);
    const linear =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getMinContrast(color: string, surfaces: string[], tint?: string) {
  const ratios = surfaces.map(surface => {
    const foreground = getLuminance(color) + 0.05;
    const background = getLuminance(tint ?? surface, surface) + 0.05;
    return Math.max(foreground / background, background / foreground);
  });
  return Math.min(...ratios);
}

describe.each(Object.values(themes))('$scheme theme', ({ scheme, colors }) => {
  const surfaces = [colors.background, colors.card, colors.mutedFill];

  test.each(['primary', ...TONES] as const)(
    '%s text has 4.5:1 on every surface',
    tone => {
      expect(
        getMinContrast(colors.text[tone], surfaces),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  describe.each(TONES)('on the %s tint', tone => {
    test.each([tone, 'primary', 'secondary'] as const)(
      '%s text has 4.5:1',
      textTone => {
        const contrast = getMinContrast(
          colors.text[textTone],
          [colors.background, colors.card],
          colors.tint[tone],
        );
        expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });

  test.each(TONES)('a %s graphic has 3:1 on every surface', tone => {
    expect(
      getMinContrast(colors.graphic[tone], surfaces),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('a field outline has 3:1 on every surface', () => {
    expect(
      getMinContrast(colors.fieldOutline, surfaces),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('the label of the accent fill has 4.5:1', () => {
    expect(
      getMinContrast(colors.text.onAccent, [colors.accentFill]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(Object.entries(heroThemes[scheme]))('%s hero', (_, hero) => {
    test.each(['primary', ...TONES] as const)(
      '%s text has 4.5:1 on every gradient stop',
      tone => {
        expect(
          getMinContrast(hero.colors.text[tone], hero.gradient),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test.each(TONES)('a %s graphic has 3:1 on every gradient stop', tone => {
      expect(
        getMinContrast(hero.colors.graphic[tone], hero.gradient),
      ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    });
  });
});
