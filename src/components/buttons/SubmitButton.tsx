import { ErrorText } from '../text/ErrorText';
import { Button, type ButtonProps } from './Button';

export interface SubmittableForm {
  isSubmitting: boolean;
  submitError: string | undefined;
  submit: () => void;
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isBusy'> {
  form: SubmittableForm;
}

/** Submits form, and shows why the last submission failed. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorText message={form.submitError} isCentered />
      <Button
        isBusy={form.isSubmitting}
        onPress={form.submit}
        {...buttonProps}
      />
    </>
  );
}
