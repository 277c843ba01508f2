import { buildDeskEntry } from '../desk-entries';
import type { DeskData } from '../useDeskData';
import { CheckOutSheet } from './CheckOutSheet';
import { PickupSheet } from './PickupSheet';
import { QuickActionsSheet } from './QuickActionsSheet';

const SHEET_BY_TYPE = {
  quickActions: QuickActionsSheet,
  checkOut: CheckOutSheet,
  pickup: PickupSheet,
};

export interface SheetRequest {
  type: keyof typeof SHEET_BY_TYPE;
  studentId: string;
}

interface StudentSheetProps extends SheetRequest {
  data: DeskData;
  onClose: () => void;
}

/** The requested sheet, with the student's live status. */
export function StudentSheet({
  type,
  studentId,
  data,
  onClose,
}: StudentSheetProps) {
  const student = data.students.get(studentId);
  if (!student) {
    return null;
  }
  const Sheet = SHEET_BY_TYPE[type];
  return (
    <Sheet
      entry={buildDeskEntry(student, data.days.get(studentId), data.clock)}
      now={data.clock.now}
      onClose={onClose}
      onDone={onClose}
    />
  );
}
