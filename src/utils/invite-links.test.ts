import { parseInviteLink } from './invite-links';

it.each([
  ['https://deskbell.example/invite', 'guardian'],
  ['https://deskbell.example/invite/?lang=es', 'guardian'],
  ['deskbell://invite', 'guardian'],
  ['https://deskbell.example/invite/staff', 'staff'],
  ['deskbell://invite/staff', 'staff'],
  ['https://deskbell.example/invites', null],
  ['https://deskbell.example/?next=/invite', null],
])('parses %s as %s', (url, expectedAudience) => {
  expect(parseInviteLink(url)).toBe(expectedAudience);
});
