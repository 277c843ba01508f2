import { FormSheet } from '../../../components/modals/FormSheet';
import { useAttendanceActions } from '../useAttendanceActions';
import { CheckInAgainButton } from './CheckInAgainButton';
import { PickupFields } from './PickupFields';
import { PickupFooter } from './PickupFooter';
import { SecondaryActions } from './SecondaryActions';
import { SheetHeader } from './SheetHeader';
import { StudentNotices } from './StudentNotices';
import type { EntrySheetProps } from './sheet-props';
import { usePickupForm } from './usePickupForm';

export function PickupSheet({ onClose, ...contentProps }: EntrySheetProps) {
  const { entry, onDone } = contentProps;
  const { confirmPickup } = useAttendanceActions(onDone);
  const form = usePickupForm(entry.student);
  // Another desk can confirm the pickup while this sheet is open.
  const isPickedUp = entry.status === 'pickedUp';

  return (
    <FormSheet
      isTitleHidden
      title={entry.student.name}
      hasUnsavedChanges={form.otherName !== ''}
      onClose={onClose}
      footer={
        !isPickedUp && (
          <PickupFooter
            form={form}
            onConfirm={details => confirmPickup(entry, details)}
          />
        )
      }
    >
      <SheetHeader {...contentProps} />
      <StudentNotices entry={entry} />
      {!isPickedUp && <PickupFields form={form} />}
      {(isPickedUp || form.selectedOption?.type !== 'other') && (
        <>
          <SecondaryActions {...contentProps} />
          <CheckInAgainButton {...contentProps} />
        </>
      )}
    </FormSheet>
  );
}
