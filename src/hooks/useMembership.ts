import { useState } from 'react';
import type { MembershipSchema } from '../redux/api/generated-api';
import { useAppSelector } from '../redux/hooks';
import { selectMembership } from '../redux/slices/profile-slice';

/** Returns the signed-in guardian or staff member, with their role and center. */
export function useMembership(): MembershipSchema {
  const currentMembership = useAppSelector(selectMembership);
  // A screen can render once more after sign-out, while it is being removed.
  const [initialMembership] = useState(currentMembership);
  const membership = currentMembership ?? initialMembership;
  if (!membership) {
    throw new Error('useMembership was called without a signed-in membership');
  }
  return membership;
}
