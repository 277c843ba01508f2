import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/inputs/TextField';
import { ErrorText } from '../../../components/text/ErrorText';
import type { PickupDetails } from '../useAttendanceActions';
import type { PickupForm } from './usePickupForm';

const MAX_NAME_LENGTH = 100;

interface PickupFooterProps {
  form: PickupForm;
  onConfirm: (details: PickupDetails) => void;
}

/** The confirm button. The name field is here too, where the keyboard cannot hide it. */
export function PickupFooter({ form, onConfirm }: PickupFooterProps) {
  const { t } = useTranslation();
  const confirmPickup = () => form.details && onConfirm(form.details);
  return (
    <>
      {form.selectedOption?.type === 'other' && (
        <TextField
          autoFocus
          label={t('desk.pickup.otherName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={form.otherName}
          onChange={form.setOtherName}
        />
      )}
      {form.selectedOption && form.needsAcknowledgement && (
        <ErrorText isCentered message={t('desk.safety.acknowledgeFirst')} />
      )}
      <Button
        icon={Check}
        label={t('desk.actions.confirmPickup')}
        isDisabled={!form.details}
        onPress={confirmPickup}
      />
    </>
  );
}
