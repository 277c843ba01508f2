import { formatPhone } from './phones';

// An identifier is what a user signs in with: an E.164 phone, or an email address for staff.

export function getIdentifierKind(identifier: string): 'email' | 'phone' {
  return identifier.includes('@') ? 'email' : 'phone';
}

export function formatIdentifier(
  identifier: string,
  countryCode: string,
): string {
  return getIdentifierKind(identifier) === 'email'
    ? identifier
    : formatPhone(identifier, countryCode);
}

/** Keeps only a phone's last four digits, or an address's first letter and domain. */
export function maskIdentifier(
  identifier: string,
  countryCode: string,
): string {
  return getIdentifierKind(identifier) === 'email'
    ? identifier.replace(/^(.).*@/, '$1•••@')
    : formatPhone(identifier, countryCode).replace(/\d(?=(\D*\d){4})/g, '•');
}
