import { getTemperatureLevel } from './temperature';

test.each([
  [null, 'normal'],
  [44.9, 'normal'],
  [45, 'warning'],
  [54.9, 'warning'],
  [55, 'critical'],
])('%s °C is %s', (tempC, expected) => {
  expect(getTemperatureLevel(tempC)).toBe(expected);
});
