import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/lists/ListGroup';
import { RadioRow } from '../../components/lists/RadioRow';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMembership } from '../../hooks/useMembership';
import type { MembershipSummarySchema } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { switchCenter } from '../../redux/thunks/session-thunks';
import { InviteCard } from './InviteCard';

interface CenterSwitcherSheetProps {
  memberships: MembershipSummarySchema[];
  onClose: () => void;
}

export function CenterSwitcherSheet({
  memberships,
  onClose,
}: CenterSwitcherSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMembership = useMembership();
  const [openCenter, isOpening] = useAsyncAction(async (centerId: string) => {
    await dispatch(switchCenter(centerId));
    onClose();
  });
  const acceptedMemberships = memberships.filter(({ isPending }) => !isPending);
  const invites = memberships.filter(({ isPending }) => isPending);

  return (
    <BottomSheet title={t('auth.switcher.title')} onClose={onClose}>
      <ListGroup>
        {acceptedMemberships.map(({ id, centerId, centerName, role }) => (
          <RadioRow
            key={id}
            title={centerName}
            subtitle={t(`common.roles.${role}`)}
            isSelected={id === currentMembership.id}
            isDisabled={isOpening}
            onPress={() => openCenter(centerId)}
          />
        ))}
      </ListGroup>
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      <Caption isCentered>{t('auth.switcher.footnote')}</Caption>
    </BottomSheet>
  );
}
