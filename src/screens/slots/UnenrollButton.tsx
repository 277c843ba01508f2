import CircleMinus from 'lucide-react-native/icons/circle-minus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type {
  SlotSchema,
  SlotStudentSchema,
} from '../../redux/api/generated-api';
import { useUnenrollStudentMutation } from '../../redux/api/scheduling-api';
import { getFirstName } from '../../utils/names';
import { SlotRow } from './SlotRow';
import { useSlotFormats } from './useSlotFormats';

interface UnenrollButtonProps {
  student: SlotStudentSchema;
  slot: SlotSchema;
}

export function UnenrollButton({ student, slot }: UnenrollButtonProps) {
  const { t } = useTranslation();
  const { formatSlotTime } = useSlotFormats();
  const isReadOnly = useIsReadOnly();
  const [unenrollStudent] = useUnenrollStudentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(student.name);

  async function handleConfirm() {
    await unenrollStudent({ id: student.id, slotId: slot.id }).unwrap();
    showToast(t('schedule.unenroll.saved', { name }));
  }

  return (
    <>
      <IconButton
        icon={CircleMinus}
        label={t('schedule.unenroll.label', {
          name: student.name,
          time: formatSlotTime(slot),
        })}
        isDisabled={isReadOnly}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={UserMinus}
          title={t('schedule.unenroll.title', { name })}
          description={t('schedule.unenroll.description')}
          confirmLabel={t('schedule.unenroll.confirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        >
          <ListGroup>
            <SlotRow slot={slot} />
          </ListGroup>
        </ConfirmSheet>
      )}
    </>
  );
}
