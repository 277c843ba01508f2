import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type {
  AttendanceSchema,
  AttendanceSlotSchema,
} from '../../redux/api/generated-api';
import type { Tone } from '../../themes/colors';
import { joinDetails } from '../../utils/details';

export interface StatusLabel {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  time?: string;
  detail?: string;
}

/** Describes attendances in a parent's words. */
export function useAttendanceLabels() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormats();
  const formatOptionalTime = (instant: string | null) =>
    instant ? formatTime(instant) : undefined;

  function describeSlot(slot: AttendanceSlotSchema | null): string {
    return slot
      ? joinDetails(slot.subject, formatTimeRange(slot.startsAt, slot.endsAt))
      : t('kids.walkIn');
  }

  function describeStatus(attendance: AttendanceSchema): StatusLabel {
    switch (attendance.status) {
      case 'expected':
        return {
          tone: 'info',
          icon: Clock,
          title: t('kids.status.notHere'),
          detail: t('kids.status.notHereDetail'),
        };
      case 'checked_in':
        return {
          tone: 'primary',
          icon: CircleCheck,
          title: t('kids.status.checkedIn', {
            time: formatOptionalTime(attendance.checkInAt),
          }),
        };
      case 'ready':
        return {
          tone: 'warning',
          icon: BellRing,
          title: t('kids.status.ready'),
          time: formatOptionalTime(attendance.checkOutAt),
        };
      case 'picked_up':
        return describeEndedVisit(attendance);
      case 'absent':
        return {
          tone: 'neutral',
          icon: CalendarX,
          title: t('kids.status.absent'),
          detail: attendance.isAbsenceReported
            ? t('kids.status.absenceReported')
            : t('kids.status.absenceMarked'),
        };
    }
  }

  function describeEndedVisit(visit: AttendanceSchema): StatusLabel {
    if (visit.pickupMethod === 'automatic') {
      return {
        tone: 'danger',
        icon: CircleAlert,
        title: t('kids.status.unconfirmed'),
        detail: t('kids.status.unconfirmedDetail'),
      };
    }
    if (visit.pickupMethod === 'next_visit') {
      return {
        tone: 'neutral',
        icon: CircleCheck,
        title: t('kids.status.finished'),
        time: formatOptionalTime(visit.checkOutAt),
      };
    }
    const isAlone = visit.collectorType === 'alone';
    return {
      tone: 'neutral',
      icon: House,
      title: t(isAlone ? 'kids.status.leftAlone' : 'kids.status.pickedUp'),
      time: formatOptionalTime(visit.pickedUpAt),
      detail:
        visit.collectorName && !isAlone
          ? t('kids.status.leftWith', { name: visit.collectorName })
          : undefined,
    };
  }

  return { describeSlot, describeStatus };
}
