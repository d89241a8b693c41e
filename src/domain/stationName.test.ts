import { stationNameSchema } from './stationName';

test('trims a name', () => {
  expect(stationNameSchema.validateSync({ name: '  Van ' })).toEqual({
    name: 'Van',
  });
});

test.each([
  ['only spaces', false, '   '],
  ['32 emoji', true, '🔋'.repeat(32)],
  ['32 letters between spaces', true, ` ${'a'.repeat(32)} `],
  ['33 letters', false, 'a'.repeat(33)],
])('a name of %s has validity %s', (_description, isValid, name) => {
  expect(stationNameSchema.isValidSync({ name })).toBe(isValid);
});
