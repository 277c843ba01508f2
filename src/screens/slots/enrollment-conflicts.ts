import type {
  SlotSchema,
  SlotSeatsSchema,
} from '../../redux/api/generated-api';
import type { SeatCounts } from './seat-conflicts';

/** What an admin confirms before an enrollment. */
export interface EnrollmentConflict {
  /** Set if the slot is full. */
  seatCounts?: SeatCounts;
  overlappingSlots: SlotSchema[];
}

export function findEnrollmentConflict(
  slot: SlotSeatsSchema,
  studentSlots: SlotSchema[],
): EnrollmentConflict | undefined {
  const otherSlots = studentSlots.filter(({ id }) => id !== slot.id);
  const overlappingSlots = otherSlots.filter(
    ({ weekday, startTime, endTime }) =>
      weekday === slot.weekday &&
      startTime < slot.endTime &&
      slot.startTime < endTime,
  );
  const hasSeat = studentSlots.some(({ id }) => id === slot.id);
  if (slot.availableSeatCount === 0 && !hasSeat) {
    return { seatCounts: slot, overlappingSlots };
  }
  return overlappingSlots.length > 0 ? { overlappingSlots } : undefined;
}
