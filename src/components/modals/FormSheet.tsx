import { useState, type ComponentProps } from 'react';
import { BottomSheet } from './BottomSheet';
import { DiscardChangesSheet } from './DiscardChangesSheet';

interface FormSheetProps extends ComponentProps<typeof BottomSheet> {
  hasUnsavedChanges: boolean;
}

/** A BottomSheet that asks before it is dismissed with unsaved input. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <BottomSheet
      {...sheetProps}
      onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <DiscardChangesSheet
          onDiscard={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}
