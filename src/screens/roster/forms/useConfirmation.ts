import { useState } from 'react';

export interface Confirmation<Subject> {
  subject: Subject;
  onConfirm: () => void;
  onClose: () => void;
}

/** Lets a submission wait for the user's answer. Render a sheet while confirmation is set. */
export function useConfirmation<Subject>() {
  const [confirmation, setConfirmation] = useState<Confirmation<Subject>>();

  async function requestConfirmation(subject: Subject): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>(resolve =>
      setConfirmation({
        subject,
        onConfirm: () => resolve(true),
        onClose: () => resolve(false),
      }),
    );
    setConfirmation(undefined);
    return isConfirmed;
  }

  return { confirmation, requestConfirmation };
}
