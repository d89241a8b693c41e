import { Dimensions } from 'react-native';

// react-native-web always reports a font scale of 1. This module scales the
// styles that it emits, and overrides the scale that it reports.

const { dataset, style: rootStyle } = document.documentElement;

function scaleDeclaration(style: CSSStyleDeclaration): void {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

function scaleEmittedStyles(): void {
  const { sheet } =
    document.querySelector<HTMLStyleElement>('#react-native-stylesheet') ?? {};
  for (const rule of sheet?.cssRules ?? []) {
    if (rule instanceof CSSStyleRule) {
      scaleDeclaration(rule.style);
    }
  }
  document
    .querySelectorAll<HTMLElement>('[style*=font-size], [style*=line-height]')
    .forEach(element => scaleDeclaration(element.style));
}

const styleObserver = new MutationObserver(scaleEmittedStyles);

// Registered at import, so that it runs before the app's own listeners.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = Number(dataset.fontScale ?? 1);
});

export function setFontScale(fontScale: number): void {
  if (dataset.fontScale === String(fontScale)) {
    return;
  }
  dataset.fontScale = String(fontScale);
  rootStyle.setProperty('--font-scale', dataset.fontScale);
  if (fontScale !== 1) {
    scaleEmittedStyles();
    styleObserver.observe(document.body, {
      attributeFilter: ['class', 'style'],
      childList: true,
      subtree: true,
    });
  }
  // The first call ends Dimensions' lazy initialization; the event makes it notify the app.
  Dimensions.get('window');
  visualViewport?.dispatchEvent(new Event('resize'));
}
