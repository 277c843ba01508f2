import { useGetUnreadMessageCountQuery } from '../redux/api/generated-api';
import { useMembership } from './useMembership';

/** Returns a guardian's unread messages, or the inbox's unread threads. */
export function useUnreadMessageCount(): number {
  const { role } = useMembership();
  const { currentData } = useGetUnreadMessageCountQuery(undefined, {
    skip: role === 'tutor',
  });
  return currentData?.count ?? 0;
}
