import { useState, type ComponentProps } from 'react';
import { Button, type ButtonProps } from '../buttons/Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  sheet: Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm' | 'onClose'>;
  onConfirm: () => unknown;
}

/** A button for a destructive action, which calls onConfirm from a ConfirmSheet. */
export function ConfirmButton({
  sheet,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          {...sheet}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
