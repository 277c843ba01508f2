import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  hexToBytes,
  randomBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Services } from '../services';

const OFFLINE_UNLOCK_PERIOD_MS = 72 * 60 * 60 * 1000;
const CLOCK_CORRECTION_TOLERANCE_MS = 5 * 60 * 1000;
const MAX_FAILED_ATTEMPTS = 5;
const SALT_BYTE_COUNT = 32;
const LAST_SERVER_CONTACT_KEY = 'auth.lastServerContactAt';

const recordSchema = z.object({
  salt: z.string(),
  digest: z.string(),
  failedAttemptCount: z.number(),
});

export type OfflinePinRecord = z.infer<typeof recordSchema>;

function computeDigest(salt: string, pin: string): string {
  return bytesToHex(hmac(sha256, hexToBytes(salt), utf8ToBytes(pin)));
}

function saveRecord(
  { credentials }: Services,
  record: OfflinePinRecord,
): Promise<void> {
  return credentials.setSecret('offlinePin', JSON.stringify(record));
}

export function recordServerContact({ storage }: Services): void {
  storage.setItem(LAST_SERVER_CONTACT_KEY, String(Date.now()));
}

/** Stores a PIN that the server has just accepted. */
export function saveOfflinePin(services: Services, pin: string): Promise<void> {
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  recordServerContact(services);
  return saveRecord(services, {
    salt,
    digest: computeDigest(salt, pin),
    failedAttemptCount: 0,
  });
}

export async function loadOfflinePinRecord({
  credentials,
}: Services): Promise<OfflinePinRecord | null> {
  // An unreadable record must not prevent an unlock through the server, which replaces it.
  const json = await credentials.getSecret('offlinePin').catch(() => null);
  return json ? recordSchema.parse(JSON.parse(json)) : null;
}

/** False after the period, and when the device's clock was set back to before the last contact. */
export function isInOfflineUnlockPeriod({ storage }: Services): boolean {
  const elapsedMs =
    Date.now() - Number(storage.getItem(LAST_SERVER_CONTACT_KEY));
  return (
    elapsedMs > -CLOCK_CORRECTION_TOLERANCE_MS &&
    elapsedMs < OFFLINE_UNLOCK_PERIOD_MS
  );
}

export async function verifyOfflinePin(
  services: Services,
  record: OfflinePinRecord,
  pin: string,
): Promise<{ isValid: boolean; attemptsRemaining: number }> {
  const isValid =
    record.failedAttemptCount < MAX_FAILED_ATTEMPTS &&
    computeDigest(record.salt, pin) === record.digest;
  const failedAttemptCount = isValid ? 0 : record.failedAttemptCount + 1;
  // Saved before the result is shown, so that closing the app cannot discard a failure.
  await saveRecord(services, { ...record, failedAttemptCount });
  return {
    isValid,
    attemptsRemaining: MAX_FAILED_ATTEMPTS - failedAttemptCount,
  };
}
