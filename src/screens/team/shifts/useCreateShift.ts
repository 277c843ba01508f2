import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import {
  useCreateShiftMutation,
  type CreateShiftBody,
} from '../../../redux/api/generated-api';
import { isClientError } from '../../../utils/api-errors';

/** Sends a form's create requests under one idempotency key, and tracks those with an unknown outcome. */
export function useCreateShift() {
  const idempotencyKey = useIdempotencyKey();
  const [sendCreateRequest] = useCreateShiftMutation();
  const [unconfirmedBodies, setUnconfirmedBodies] = useState<CreateShiftBody[]>(
    [],
  );

  async function createShift(body: CreateShiftBody): Promise<void> {
    try {
      await sendCreateRequest({
        createShiftBody: { ...body, idempotencyKey },
      }).unwrap();
    } catch (error) {
      if (!isClientError(error)) {
        setUnconfirmedBodies(bodies => [...bodies, body]);
      }
      throw error;
    }
  }

  /** Whether the server may have stored body in a request that appeared to fail. */
  function isPossiblyCreated(body: CreateShiftBody): boolean {
    return unconfirmedBodies.some(sentBody => shallowEqual(sentBody, body));
  }

  return { createShift, isPossiblyCreated };
}
