export type InviteAudience = 'guardian' | 'staff';

const INVITE_LINK_PATTERN =
  /^(?:deskbell:\/|https?:\/\/[^/?#]+)\/invite(\/staff)?\/?(?:[?#]|$)/;

/** Returns whose sign-in url opens, or null if it is not an invite link. */
export function parseInviteLink(url: string): InviteAudience | null {
  const match = INVITE_LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  return match[1] ? 'staff' : 'guardian';
}
