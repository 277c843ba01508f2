import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { FormSheet } from '../../../components/modals/FormSheet';
import { getFirstName } from '../../../utils/names';
import { useAttendanceActions } from '../useAttendanceActions';
import { useEntryTexts } from '../useEntryTexts';
import { CheckInAgainButton } from './CheckInAgainButton';
import { NoteField } from './NoteField';
import { PickupAlertHint } from './PickupAlertHint';
import { PickupFields } from './PickupFields';
import { PickupFooter } from './PickupFooter';
import { StudentNotices } from './StudentNotices';
import type { EntrySheetProps } from './sheet-props';
import { usePickupForm } from './usePickupForm';

export function CheckOutSheet({ onClose, ...contentProps }: EntrySheetProps) {
  const { entry, now, onDone } = contentProps;
  const { student } = entry;
  const { t } = useTranslation();
  const { describeForSheet } = useEntryTexts();
  const { checkOut, confirmPickup } = useAttendanceActions(onDone);
  const pickupForm = usePickupForm(student);
  const [note, setNote] = useState('');
  const [isHandingOver, setIsHandingOver] = useState(false);
  const name = getFirstName(student.name);
  const title = t('desk.checkOut.title', { name });

  return (
    <FormSheet
      isTitleHidden
      title={title}
      hasUnsavedChanges={note.trim() !== '' || pickupForm.otherName !== ''}
      onClose={onClose}
      footer={
        <>
          {isHandingOver ? (
            <PickupFooter
              form={pickupForm}
              onConfirm={details => confirmPickup(entry, details, note)}
            />
          ) : (
            <Button
              icon={BellRing}
              label={t('desk.checkOut.submit')}
              onPress={() => checkOut(entry, note)}
            />
          )}
          <Button
            isCompact
            variant="text"
            label={t(
              isHandingOver
                ? 'desk.checkOut.cancelHandover'
                : 'desk.checkOut.startHandover',
            )}
            onPress={() => setIsHandingOver(!isHandingOver)}
          />
        </>
      }
    >
      <PersonHeader
        name={student.name}
        title={title}
        subtitle={describeForSheet(entry, now)}
      />
      <StudentNotices entry={entry} />
      {isHandingOver && <PickupFields form={pickupForm} />}
      <NoteField value={note} onChange={setNote} />
      {!isHandingOver && <PickupAlertHint student={student} />}
      {!isHandingOver && note === '' && (
        <CheckInAgainButton {...contentProps} />
      )}
    </FormSheet>
  );
}
