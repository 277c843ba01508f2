import type { Services } from '../services';

const HAS_TOKEN_KEY = 'auth.hasToken';
const LOCKED_OUT_IDENTIFIER_KEY = 'auth.lockedOutIdentifier';

export async function loadToken({
  storage,
  credentials,
}: Services): Promise<string | null> {
  // The iOS keychain outlives an uninstall and storage does not, so a token needs both.
  if (!storage.getItem(HAS_TOKEN_KEY)) {
    return null;
  }
  // Android can invalidate a keystore key. A new sign-in then replaces the unreadable token.
  return credentials.getSecret('token').catch(() => null);
}

export async function saveToken(
  { storage, credentials }: Services,
  token: string,
): Promise<void> {
  await credentials.setSecret('token', token);
  storage.setItem(HAS_TOKEN_KEY, 'true');
  storage.removeItem(LOCKED_OUT_IDENTIFIER_KEY);
}

export function loadLockedOutIdentifier({ storage }: Services): string | null {
  return storage.getItem(LOCKED_OUT_IDENTIFIER_KEY);
}

export function saveLockedOutIdentifier(
  { storage }: Services,
  identifier: string,
): void {
  storage.setItem(LOCKED_OUT_IDENTIFIER_KEY, identifier);
}

export async function removeStoredSession({
  storage,
  credentials,
}: Services): Promise<void> {
  storage.removeItem(HAS_TOKEN_KEY);
  storage.removeItem(LOCKED_OUT_IDENTIFIER_KEY);
  await credentials.removeSecret('token');
  await credentials.removeSecret('offlinePin');
}
