import { createI18n } from '.';
import { ApiError } from '../domain/ApiError';
import { Formatter } from './Formatter';

const { t } = createI18n();
const formatter = new Formatter(t, 'en-US', 'celsius');

test.each([
  [null, '—'],
  [0, '0 h 0 m'],
  [120, '2 h 0 m'],
  [5940, '99 h 0 m'],
  [5941, '>99 h'],
])('a duration of %s minutes reads %s', (minutes, expected) => {
  expect(formatter.formatDuration(minutes).text).toBe(expected);
});

test.each([
  [194, '+194 W'],
  [-3600, '−3,600 W'],
  [-0.2, '0 W'],
  [null, '—'],
])('net power of %s reads %s', (watts, expected) => {
  expect(formatter.formatNetWatts(watts).text).toBe(expected);
});

test('numbers follow the locale', () => {
  const german = new Formatter(t, 'de-DE', 'celsius');

  expect(german.formatQuantity(1234.5, 'kilowattHours', 1).text).toBe(
    '1.234,5 kWh',
  );
});

test('a temperature below a threshold is not rounded up to it', () => {
  expect(formatter.formatTemperature(44.6).text).toBe('44 °C');
});

test('a temperature is converted to Fahrenheit', () => {
  expect(
    new Formatter(t, 'en-US', 'fahrenheit').formatTemperature(55).text,
  ).toBe('131 °F');
});

test.each([
  [0, 'just now'],
  [1, '1 min ago'],
  [150, '2 h ago'],
  [25 * 60, '1 day ago'],
])('an age of %d minutes reads %s', (minutes, expected) => {
  expect(formatter.formatAge(minutes)).toBe(expected);
});

test('a rate limit names the time to wait', () => {
  expect(formatter.formatError(new ApiError('rate_limited', 130))).toBe(
    'Too many tries. Try again in 3 minutes.',
  );
});

test.each([new TypeError('x is undefined'), new ApiError('internal_error')])(
  '%s is never shown raw',
  error => {
    expect(formatter.formatError(error)).toBe(
      'Something went wrong. Please try again.',
    );
  },
);

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.replaceProperty(globalThis, 'Intl', {
    ...Intl,
    PluralRules: undefined,
  });
  const hermes = createI18n();

  const texts = [1, 2].map(count => hermes.t('format.hours', { count }));

  pluralRules.restore();
  expect(texts).toEqual(['1 hour', '2 hours']);
});
