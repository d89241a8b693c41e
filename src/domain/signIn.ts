import { object, string } from 'yup';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Casting trims and lowercases the address. The server refuses a domain without a dot. */
export const emailFormSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required()
    .max(MAX_EMAIL_LENGTH)
    .email()
    .matches(/@.+\./, { excludeEmptyString: true }),
});

/** Returns the code in typed or pasted `text`, which may be a whole sentence, or else its first digits. */
export function extractCode(text: string): string {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  return (
    numbers.find(digits => digits.length === CODE_LENGTH) ??
    numbers.join('').slice(0, CODE_LENGTH)
  );
}
