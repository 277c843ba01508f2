import {
  SubmitButton,
  type SubmittableForm,
} from '../../components/buttons/SubmitButton';
import { DiscardGuard } from './DiscardGuard';
import { StackScreen, type StackScreenProps } from './StackScreen';

interface FormScreenProps extends Omit<StackScreenProps, 'footer'> {
  form: SubmittableForm & { hasUnsavedChanges: boolean };
  submitLabel: string;
  isSubmitDisabled?: boolean;
}

/** A StackScreen with a submit button. It asks before it is left with unsaved input. */
export function FormScreen({
  form,
  submitLabel,
  isSubmitDisabled,
  children,
  ...screenProps
}: FormScreenProps) {
  return (
    <StackScreen
      {...screenProps}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          isDisabled={isSubmitDisabled}
        />
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </StackScreen>
  );
}
