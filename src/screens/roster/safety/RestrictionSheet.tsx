import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { showToast } from '../../../components/feedback/toast';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import {
  useSetPickupRestrictionMutation,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import { canSignIn } from '../invites/invite-state';
import { RevocationOffer } from './RevocationOffer';
import { useSafetyNoteForm } from './useSafetyNoteForm';

interface RestrictionSheetProps {
  student: StudentSchema;
  onClose: () => void;
}

/** Edits the pickup restriction, and then offers to revoke the guardians who have access. */
export function RestrictionSheet({ student, onClose }: RestrictionSheetProps) {
  const { t } = useTranslation();
  const [isOfferingRevocation, setIsOfferingRevocation] = useState(false);
  const [setPickupRestriction] = useSetPickupRestrictionMutation();
  const { form, fieldProps } = useSafetyNoteForm(
    student.pickupRestriction,
    saveRestriction,
  );

  async function saveRestriction(pickupRestriction: string) {
    const { guardians } = await setPickupRestriction({
      id: student.id,
      pickupRestrictionBody: { pickupRestriction },
    }).unwrap();
    if (pickupRestriction && guardians.some(canSignIn)) {
      setIsOfferingRevocation(true);
      return;
    }
    onClose();
    showToast(t('roster.saved'));
  }

  return (
    <FormSheet
      title={t('roster.restriction.title')}
      isTitleHidden={isOfferingRevocation}
      hasUnsavedChanges={form.hasUnsavedChanges && !isOfferingRevocation}
      onClose={onClose}
      footer={
        isOfferingRevocation ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <SubmitButton form={form} label={t('common.save')} />
        )
      }
    >
      {isOfferingRevocation ? (
        <RevocationOffer student={student} />
      ) : (
        <TextField
          label={t('roster.restriction.title')}
          placeholder={t('roster.restriction.placeholder')}
          hint={t('roster.restriction.hint')}
          {...fieldProps}
        />
      )}
    </FormSheet>
  );
}
