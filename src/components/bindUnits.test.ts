import { bindUnits } from './bindUnits';

test.each([
  ['Charging profile · 0–100 %', 'Charging profile · 0–100\u00A0%'],
  ['About 1 h 35 m left.', 'About 1\u00A0h 35\u00A0m left.'],
  ['57 °C at 2,400 W', '57\u00A0°C at 2,400\u00A0W'],
  ['Version 1.6.0 · 1.8 MB', 'Version 1.6.0 · 1.8\u00A0MB'],
])('binds the units of "%s"', (text, expected) => {
  expect(bindUnits(text)).toBe(expected);
});

test('keeps the space before a word that only starts like a unit', () => {
  expect(bindUnits('3 stations, 2 Wi-Fi networks')).toBe(
    '3 stations, 2 Wi-Fi networks',
  );
});
