import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import {
  SubmitButton,
  type SubmittableForm,
} from '../../components/buttons/SubmitButton';
import { DiscardChangesSheet } from '../../components/modals/DiscardChangesSheet';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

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
      {blockedAction && (
        <DiscardChangesSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </StackScreen>
  );
}
