import { useGetUnreadAnnouncementCountQuery } from '../redux/api/generated-api';
import { useMembership } from './useMembership';

export function useUnreadAnnouncementCount(): number {
  const { role } = useMembership();
  const { currentData } = useGetUnreadAnnouncementCountQuery(undefined, {
    skip: role !== 'guardian',
  });
  return currentData?.count ?? 0;
}
