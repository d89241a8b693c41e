import { object, string } from 'yup';

const MAX_NAME_LENGTH = 32;

/** Counts code points after trimming, as the server does. Each message is a key of `deviceInfo.name.errors`. */
export const stationNameSchema = object({
  name: string()
    .trim()
    .required('missing')
    .test('maxLength', 'tooLong', name => [...name].length <= MAX_NAME_LENGTH),
});

export type StationNameError = 'missing' | 'tooLong';
