import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { getUndoableEventType } from '../../../redux/desk/attendances';
import { listContactableGuardians } from '../desk-entries';
import { useAttendanceActions } from '../useAttendanceActions';
import type { SheetContentProps } from './sheet-props';

/** Message a guardian, and mark the student absent or undo the last status change. */
export function SecondaryActions({ entry, onDone }: SheetContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { markAbsent, undoLastChange } = useAttendanceActions(onDone);
  const [isChoosingGuardian, setIsChoosingGuardian] = useState(false);
  const { student, attendance } = entry;
  const guardians = listContactableGuardians(student);
  const [firstGuardian] = guardians;
  const undoType =
    attendance &&
    attendance.undoEventIds.length > 0 &&
    getUndoableEventType(attendance);

  function openThread(guardianId: string) {
    onDone();
    navigation.navigate('Thread', { guardianId });
  }

  return (
    <>
      <ButtonRow>
        {firstGuardian && (
          <Button
            isCompact
            variant="secondary"
            icon={MessageCircle}
            label={t('desk.actions.message')}
            onPress={() =>
              guardians.length > 1
                ? setIsChoosingGuardian(true)
                : openThread(firstGuardian.id)
            }
          />
        )}
        {attendance?.status === 'expected' && (
          <Button
            isCompact
            variant="secondary"
            icon={CalendarX}
            label={t('desk.actions.markAbsent')}
            isDisabled={isReadOnly}
            onPress={() => markAbsent(entry)}
          />
        )}
        {undoType && (
          <Button
            isCompact
            variant="secondary"
            icon={Undo2}
            label={t(`desk.actions.undo.${undoType}`)}
            isDisabled={
              isReadOnly &&
              (undoType === 'check_in' || undoType === 'mark_absent')
            }
            onPress={() => undoLastChange(entry)}
          />
        )}
      </ButtonRow>
      {isChoosingGuardian && (
        <BottomSheet
          title={t('desk.actions.chooseRecipient')}
          onClose={() => setIsChoosingGuardian(false)}
        >
          <ListGroup>
            {guardians.map(({ id, name }) => (
              <ListRow
                key={id}
                hasChevron
                title={name}
                leading={<Avatar name={name} />}
                onPress={() => openThread(id)}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}
