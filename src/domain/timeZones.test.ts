import { searchTimeZones } from './timeZones';

test.each([
  [' new YORK ', 'America/New_York'],
  ['Mumbai', 'Asia/Kolkata'],
  ['germany', 'Europe/Berlin'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['America/Denver', 'America/Denver'],
])('the query "%s" finds %s first', (query, name) => {
  expect(searchTimeZones(query)[0]?.name).toBe(name);
});

test('finds nothing for an unknown city', () => {
  expect(searchTimeZones('Atlantis City')).toEqual([]);
});
