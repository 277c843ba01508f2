import type {
  ClosureSchema,
  EnrollmentSchema,
  SlotSchema,
  StudentScheduleSchema,
} from '../../redux/api/generated-api';
import { addDays, getWeekday } from '../../utils/dates';

interface ExpectedDay {
  date: string;
  slots: SlotSchema[];
}

/** An enrollment with an end date already has an approved switch. */
export function isSwitchable(enrollment: EnrollmentSchema): boolean {
  return enrollment.endsOn === null;
}

function includesDate(
  range: EnrollmentSchema | ClosureSchema,
  date: string,
): boolean {
  return (
    range.startsOn <= date && (range.endsOn === null || date <= range.endsOn)
  );
}

/** Returns those of the dayCount days from firstDate on which the center expects the student. */
export function listExpectedDays(
  { enrollments, absences }: StudentScheduleSchema,
  closures: ClosureSchema[],
  firstDate: string,
  dayCount: number,
): ExpectedDay[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  )
    .filter(date => !closures.some(closure => includesDate(closure, date)))
    .filter(date => !absences.some(absence => absence.date === date))
    .map(date => ({
      date,
      slots: enrollments
        .filter(enrollment => includesDate(enrollment, date))
        .map(enrollment => enrollment.slot)
        .filter(slot => slot.weekday === getWeekday(date)),
    }))
    .filter(day => day.slots.length > 0);
}
