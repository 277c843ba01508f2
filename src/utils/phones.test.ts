import { formatPhone, formatPhoneWhileTyping, parsePhone } from './phones';

it.each([
  '(415) 555-0132',
  '415.555.0132',
  '1 415 555 0132',
  '\u202a+1 415-555-0132\u202c',
])('parses %s', text => {
  expect(parsePhone(text, 'US')).toBe('+14155550132');
});

it('rejects an incomplete phone', () => {
  expect(parsePhone('415 555', 'US')).toBeNull();
});

it('formats digits as they are typed', () => {
  expect(formatPhoneWhileTyping('(415) 5550', '(415) 555', 'US')).toBe(
    '(415) 555-0',
  );
});

it('lets backspace delete through a closing bracket', () => {
  expect(formatPhoneWhileTyping('(415', '(415)', 'US')).toBe('41');
});

it('shows the country code of a foreign phone', () => {
  expect(formatPhone('+442079460018', 'US')).toMatch(/^\+44/);
});
