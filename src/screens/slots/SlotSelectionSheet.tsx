import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { RadioRow } from '../../components/lists/RadioRow';
import type { SlotSeatsSchema } from '../../redux/api/generated-api';
import { EnrollmentConflictSheet } from './EnrollmentConflictSheet';
import { SeatBadge } from './SeatBadge';
import { SlotListSheet } from './SlotListSheet';
import {
  findEnrollmentConflict,
  type EnrollmentConflict,
} from './enrollment-conflicts';
import { useSlotFormats } from './useSlotFormats';

export interface SlotSelectionProps {
  studentName: string;
  /** The slots with their seat counts at selection. Overfilling a full one has been confirmed. */
  value: SlotSeatsSchema[];
  onChange: (slots: SlotSeatsSchema[]) => void;
}

export function SlotSelectionSheet({
  studentName,
  value,
  onChange,
  onClose,
}: SlotSelectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatSlotDay, formatSlotSummary } = useSlotFormats();
  const [conflict, setConflict] = useState<
    EnrollmentConflict & { slot: SlotSeatsSchema }
  >();

  function isSelected(slot: SlotSeatsSchema): boolean {
    return value.some(({ id }) => id === slot.id);
  }

  function toggleSlot(slot: SlotSeatsSchema) {
    const slotConflict = findEnrollmentConflict(slot, value);
    if (isSelected(slot)) {
      onChange(value.filter(({ id }) => id !== slot.id));
    } else if (slotConflict) {
      setConflict({ ...slotConflict, slot });
    } else {
      onChange([...value, slot]);
    }
  }

  return (
    <SlotListSheet
      title={t('schedule.selection.choose')}
      renderSlot={slot => (
        <RadioRow
          role="checkbox"
          title={formatSlotDay(slot)}
          subtitle={formatSlotSummary(slot)}
          badge={<SeatBadge availableSeatCount={slot.availableSeatCount} />}
          isSelected={isSelected(slot)}
          onPress={() => toggleSlot(slot)}
        />
      )}
      footer={
        <Button
          label={t('common.done')}
          variant={value.length > 0 ? 'primary' : 'secondary'}
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      {conflict && (
        <EnrollmentConflictSheet
          studentName={studentName}
          conflict={conflict}
          onConfirm={() => onChange([...value, conflict.slot])}
          onClose={() => setConflict(undefined)}
        />
      )}
    </SlotListSheet>
  );
}
