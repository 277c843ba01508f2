import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/**
 * Returns the key that a form sends with every attempt at its create request, so that a retry
 * after a lost response creates nothing twice. It lasts until the form unmounts.
 */
export function useIdempotencyKey(): string {
  const [idempotencyKey] = useState(() => generateUuid());
  return idempotencyKey;
}
