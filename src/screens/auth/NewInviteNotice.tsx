import { useListMembershipsQuery } from '../../redux/api/generated-api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  inviteDismissed,
  selectDismissedInviteIds,
} from '../../redux/slices/profile-slice';
import { InviteCard } from './InviteCard';

/** The next invite from another center. A dismissed one stays in the center switcher. */
export function NewInviteNotice() {
  const dispatch = useAppDispatch();
  const dismissedInviteIds = useAppSelector(selectDismissedInviteIds);
  const invite = useListMembershipsQuery().data?.items.find(
    ({ id, isPending }) => isPending && !dismissedInviteIds.includes(id),
  );
  return invite ? (
    <InviteCard
      key={invite.id}
      invite={invite}
      onDismiss={() => dispatch(inviteDismissed(invite.id))}
    />
  ) : null;
}
