import {
  AsYouType,
  isSupportedCountry,
  parseIncompletePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { preventLineBreaks } from './line-breaks';

const DEFAULT_COUNTRY_CODE = 'US';

export function resolveCountryCode(countryCode: string): CountryCode {
  return isSupportedCountry(countryCode) ? countryCode : DEFAULT_COUNTRY_CODE;
}

/** Returns text as E.164, or null if it is invalid. countryCode applies to national formats. */
export function parsePhone(text: string, countryCode: string): string | null {
  const phone = parsePhoneNumberFromString(
    text,
    resolveCountryCode(countryCode),
  );
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 phone so that it never wraps: nationally in countryCode, else internationally. */
export function formatPhone(e164Phone: string, countryCode: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) {
    return e164Phone;
  }
  const text =
    phone.country === countryCode
      ? phone.formatNational()
      : phone.formatInternational();
  return preventLineBreaks(text);
}

/** Formats a phone field's text after an edit that changed it from previousText. */
export function formatPhoneWhileTyping(
  text: string,
  previousText: string,
  countryCode: string,
): string {
  const formatCharacters = (characters: string) =>
    new AsYouType(resolveCountryCode(countryCode)).input(characters);
  const characters = parseIncompletePhoneNumber(text);
  const formattedText = formatCharacters(characters);
  // Formatting would restore a deleted closing bracket, so that backspace deletes the digit too.
  const hasDeletedTrailingPunctuation =
    formattedText === previousText && text === previousText.slice(0, -1);
  return hasDeletedTrailingPunctuation
    ? formatCharacters(characters.slice(0, -1))
    : formattedText;
}
