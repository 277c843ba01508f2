import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type { AttendanceSchema } from '../../redux/api/generated-api';
import type { DeskStudent } from '../../redux/desk/desk-selectors';
import { joinDetails } from '../../utils/details';
import { countMinutesSince, type DeskEntry } from './desk-entries';

const MINUTES_PER_HOUR = 60;
const BARE_GRADE_PATTERN = /^(\d+|K)$/i;

/** The lines that describe a student's status on Desk, on Today and in the sheets. */
export function useEntryTexts() {
  const { t } = useTranslation();
  const { formatTime, formatShortTime, formatTimeRange } = useFormats();

  function formatElapsedTime(instant: string, now: number): string {
    const minuteCount = countMinutesSince(instant, now);
    const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const minutes = minuteCount % MINUTES_PER_HOUR;
    return hours > 0
      ? t('desk.duration.hours', { hours, minutes })
      : t('desk.duration.minutes', { minutes });
  }

  function describeGrade({ grade }: DeskStudent) {
    return grade && BARE_GRADE_PATTERN.test(grade)
      ? t('common.grade', { grade })
      : grade;
  }

  /** What tells student apart from a namesake. */
  function describeIdentity(student: DeskStudent): string {
    return joinDetails(describeGrade(student), student.guardians[0]?.name);
  }

  function describePickup(visit: AttendanceSchema): string {
    const time = visit.pickedUpAt && formatShortTime(visit.pickedUpAt);
    return visit.collectorType === 'alone'
      ? t('desk.status.leftAloneAt', { time })
      : joinDetails(t('desk.status.pickedUpAt', { time }), visit.collectorName);
  }

  function describeForDesk({ student, attendance, status }: DeskEntry): string {
    const { slot, checkInAt, checkOutAt } = attendance ?? {};
    if (status === 'here' && checkInAt) {
      return t('desk.status.inAt', { time: formatShortTime(checkInAt) });
    }
    if (status === 'ready' && checkOutAt) {
      return t('desk.status.readyAt', { time: formatShortTime(checkOutAt) });
    }
    if (status === 'pickedUp' && attendance) {
      return describePickup(attendance);
    }
    if (status === 'unconfirmed' || status === 'absent') {
      return t(`desk.status.${status}`);
    }
    return joinDetails(
      !student.hasNamesake && describeGrade(student),
      slot
        ? t('desk.status.subjectAt', {
            subject: slot.subject,
            time: formatShortTime(slot.startsAt),
          })
        : t('desk.status.unscheduled'),
    );
  }

  function describeForBoard(entry: DeskEntry, now: number): string {
    const { slot, checkOutAt, isAbsenceReported } = entry.attendance ?? {};
    switch (entry.status) {
      case 'here':
        return slot
          ? t('desk.status.subjectUntil', {
              subject: slot.subject,
              time: formatShortTime(slot.endsAt),
            })
          : t('desk.status.walkIn');
      case 'ready':
        return checkOutAt && countMinutesSince(checkOutAt, now) > 0
          ? t('desk.status.waitingFor', {
              duration: formatElapsedTime(checkOutAt, now),
            })
          : t('desk.status.readyNow');
      case 'unconfirmed':
      case 'pickedUp':
        return describeForDesk(entry);
      default:
        return joinDetails(
          slot?.subject,
          slot && formatShortTime(slot.startsAt),
          isAbsenceReported && t('desk.status.absenceReported'),
        );
    }
  }

  function describeAttendance(entry: DeskEntry, now: number): string {
    const { status, attendance } = entry;
    const { slot, checkInAt, checkOutAt } = attendance ?? {};
    if (status === 'here' && checkInAt) {
      return joinDetails(
        slot?.subject ?? t('desk.status.walkIn'),
        t('desk.status.hereFor', {
          duration: formatElapsedTime(checkInAt, now),
        }),
      );
    }
    if (status === 'ready' && checkOutAt) {
      return t('desk.status.readySince', { time: formatTime(checkOutAt) });
    }
    if (!slot || status === 'unconfirmed' || status === 'pickedUp') {
      return describeForDesk(entry);
    }
    return joinDetails(
      status === 'absent' && t('desk.status.absent'),
      slot.subject,
      formatTimeRange(slot.startsAt, slot.endsAt),
    );
  }

  function describeForSheet(entry: DeskEntry, now: number): string {
    return joinDetails(
      entry.student.hasNamesake && describeIdentity(entry.student),
      describeAttendance(entry, now),
    );
  }

  return {
    formatElapsedTime,
    describeForDesk,
    describeForBoard,
    describeForSheet,
    describeIdentity,
  };
}
