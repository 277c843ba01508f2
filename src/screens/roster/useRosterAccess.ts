import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';

/** Only admins see editing controls, and read-only mode disables all but the safety ones. */
export function useRosterAccess() {
  return {
    isAdmin: useMembership().role === 'admin',
    isReadOnly: useIsReadOnly(),
  };
}
