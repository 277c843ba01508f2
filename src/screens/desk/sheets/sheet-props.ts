import type { DeskEntry } from '../desk-entries';

export interface SheetContentProps {
  entry: DeskEntry;
  now: number;
  /** Called after an action, and before another screen opens. It closes every open sheet. */
  onDone: () => void;
}

export interface EntrySheetProps extends SheetContentProps {
  /** Called when this sheet is dismissed. */
  onClose: () => void;
}
