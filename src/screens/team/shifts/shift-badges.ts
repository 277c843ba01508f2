import type { TFunction } from 'i18next';
import type { BadgeProps } from '../../../components/feedback/Badge';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { hasShiftEnded } from './shift-weeks';

/** Returns the badge for the most urgent fact about shift, if there is one. */
export function getShiftBadge(
  shift: ShiftSchema,
  now: number,
  t: TFunction,
): BadgeProps | null {
  if (hasShiftEnded(shift, now)) {
    return null;
  }
  if (shift.status === 'cover_open') {
    return { tone: 'warning', label: t('team.shifts.badges.coverOpen') };
  }
  if (shift.conflicts.length > 0) {
    return { tone: 'danger', label: t('team.shifts.badges.conflict') };
  }
  if (Date.parse(shift.start) <= now) {
    return { tone: 'primary', label: t('team.shifts.badges.onNow') };
  }
  if (shift.status === 'covered') {
    return { tone: 'info', label: t('team.shifts.badges.covering') };
  }
  return null;
}
