import { parseThreshold } from './alertRules';

test.each([
  ['20', 20],
  [' 20 ', 20],
  ['20 %', 20],
  ['020', 20],
  ['20,0', 20],
  ['20.', 20],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200 W', 1200],
  ['90min', 90],
])('%j is read as %d', (text, expected) => {
  expect(parseThreshold(text)).toBe(expected);
});

test.each(['', '20,5', '-5', '1e3', 'twenty', '1,20'])(
  '%j is not a whole number',
  text => {
    expect(parseThreshold(text)).toBeNull();
  },
);
