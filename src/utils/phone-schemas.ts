import { z } from 'zod';
import { parsePhone } from './phones';

const phoneValueSchema = z.object({
  countryCode: z.string(),
  text: z.string(),
});

/** Parses a PhoneField's value to E.164. */
export function createPhoneSchema(errorMessage: string) {
  return phoneValueSchema
    .transform(({ text, countryCode }) => parsePhone(text, countryCode))
    .pipe(z.string(errorMessage));
}

/** Parses a PhoneField's value to E.164, or to null if it is empty. */
export function createOptionalPhoneSchema(errorMessage: string) {
  return phoneValueSchema
    .refine(
      ({ text, countryCode }) => !text || parsePhone(text, countryCode),
      errorMessage,
    )
    .transform(({ text, countryCode }) => parsePhone(text, countryCode));
}
