import {
  getSignalLevel,
  listDistinctNetworks,
  wifiCredentialsSchema,
} from './wifi';

const CREDENTIALS = {
  ssid: 'Home',
  password: 'password123',
  secured: true,
  hidden: false,
};

test.each([
  ['7 characters', false, '1234567'],
  ['8 characters', true, '12345678'],
  ['8 spaces', true, ' '.repeat(8)],
  ['4 emoji', false, '🔋'.repeat(4)],
  ['63 bytes', true, 'a'.repeat(63)],
  ['64 bytes', false, 'a'.repeat(64)],
  ['32 characters of 2 bytes', false, 'é'.repeat(32)],
  ['no characters', false, ''],
])('a password of %s has validity %s', (_description, isValid, password) => {
  expect(wifiCredentialsSchema.isValidSync({ ...CREDENTIALS, password })).toBe(
    isValid,
  );
});

test.each([
  ['no characters', false, ''],
  ['one space', true, ' '],
  ['32 bytes', true, 'a'.repeat(32)],
  ['33 bytes', false, 'a'.repeat(33)],
  ['8 characters of 4 bytes', true, '🔋'.repeat(8)],
  ['11 characters of 3 bytes', false, '⚡'.repeat(11)],
])('an SSID of %s has validity %s', (_description, isValid, ssid) => {
  expect(wifiCredentialsSchema.isValidSync({ ...CREDENTIALS, ssid })).toBe(
    isValid,
  );
});

test.each([
  ['', true],
  ['short', false],
])(
  'the password "%s" of a hidden network has validity %s',
  (password, isValid) => {
    const credentials = {
      ssid: 'Attic',
      password,
      secured: false,
      hidden: true,
    };
    expect(wifiCredentialsSchema.isValidSync(credentials)).toBe(isValid);
  },
);

test('lists a secured and an open network of one SSID once each, strongest first', () => {
  const networks = listDistinctNetworks([
    { ssid: 'Cabin', rssiDbm: -80, secured: true },
    { ssid: 'Cabin', rssiDbm: -70, secured: false },
    { ssid: 'Cabin', rssiDbm: -48, secured: true },
    { ssid: 'Cabin', rssiDbm: -66, secured: true },
  ]);

  expect(networks).toEqual([
    { ssid: 'Cabin', rssiDbm: -48, secured: true },
    { ssid: 'Cabin', rssiDbm: -70, secured: false },
  ]);
});

test.each([
  [-55, 'strong'],
  [-56, 'good'],
  [-68, 'fair'],
  [-79, 'weak'],
])('a signal of %i dBm is %s', (rssiDbm, level) => {
  expect(getSignalLevel(rssiDbm)).toBe(level);
});
