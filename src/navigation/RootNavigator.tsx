import { useAppSelector } from '../redux/hooks';
import { selectAuthStatus } from '../redux/slices/auth-slice';
import { selectMembership } from '../redux/slices/profile-slice';
import { MemberNavigator } from './MemberNavigator';

export function RootNavigator() {
  const status = useAppSelector(selectAuthStatus);
  const membership = useAppSelector(selectMembership);
  return status === 'active' && membership ? (
    <MemberNavigator key={membership.id} />
  ) : null;
}
