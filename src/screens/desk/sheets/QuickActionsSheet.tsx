import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import { hasUnfinishedVisit, isWaiting } from '../desk-entries';
import { useAttendanceActions } from '../useAttendanceActions';
import { CheckInAgainButton } from './CheckInAgainButton';
import { CheckOutSheet } from './CheckOutSheet';
import { PickupSheet } from './PickupSheet';
import { RestrictionNotice } from './RestrictionNotice';
import { SecondaryActions } from './SecondaryActions';
import { SheetHeader } from './SheetHeader';
import { StudentNotices } from './StudentNotices';
import { getCollectorRowProps } from './collector-row-props';
import { listNamedCollectors } from './collectors';
import type { EntrySheetProps, SheetContentProps } from './sheet-props';

function QuickActions(props: SheetContentProps) {
  const { entry, onDone } = props;
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { checkIn } = useAttendanceActions(onDone);
  const [nestedSheet, setNestedSheet] = useState<'checkOut' | 'pickup'>();
  const closeNestedSheet = () => setNestedSheet(undefined);

  return (
    <>
      <ListGroup>
        {listNamedCollectors(entry.student, t).map(collector => (
          <ListRow key={collector.id} {...getCollectorRowProps(collector)} />
        ))}
      </ListGroup>
      {!hasUnfinishedVisit(entry) && (
        <Button
          icon={LogIn}
          label={t('desk.actions.checkIn')}
          isDisabled={isReadOnly}
          onPress={() => checkIn(entry)}
        />
      )}
      {entry.status === 'here' && (
        <Button
          icon={BellRing}
          label={t('desk.actions.checkOut')}
          onPress={() => setNestedSheet('checkOut')}
        />
      )}
      {isWaiting(entry) && (
        <Button
          icon={Check}
          label={t('desk.actions.confirmPickup')}
          onPress={() => setNestedSheet('pickup')}
        />
      )}
      <SecondaryActions {...props} />
      <CheckInAgainButton {...props} />
      {nestedSheet === 'checkOut' && (
        <CheckOutSheet {...props} onClose={closeNestedSheet} />
      )}
      {nestedSheet === 'pickup' && (
        <PickupSheet {...props} onClose={closeNestedSheet} />
      )}
    </>
  );
}

/** A student's status and safety notes. For a tutor it has no actions or contacts. */
export function QuickActionsSheet({
  onClose,
  ...contentProps
}: EntrySheetProps) {
  const { role } = useMembership();
  const { entry } = contentProps;
  return (
    <BottomSheet isTitleHidden title={entry.student.name} onClose={onClose}>
      <SheetHeader {...contentProps} />
      <StudentNotices entry={entry} />
      <RestrictionNotice restriction={entry.student.pickupRestriction} />
      {role !== 'tutor' && <QuickActions {...contentProps} />}
    </BottomSheet>
  );
}
