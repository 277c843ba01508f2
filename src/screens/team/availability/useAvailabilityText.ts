import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../hooks/useFormats';
import type { AvailabilitySchema } from '../../../redux/api/generated-api';

/** Returns a function that describes when a staff member can work on a weekday. */
export function useAvailabilityText() {
  const { t } = useTranslation();
  const { formatLocalTimeRange } = useFormats();
  return (
    availabilities: AvailabilitySchema[],
    staffId: string,
    weekday: number,
  ): string => {
    const weekRanges = availabilities.filter(
      range => range.staffId === staffId,
    );
    if (weekRanges.length === 0) {
      return t('team.availability.notSet');
    }
    const dayRanges = weekRanges.filter(range => range.weekday === weekday);
    if (dayRanges.length === 0) {
      return t('team.availability.unavailable');
    }
    return dayRanges
      .map(({ start, end }) => formatLocalTimeRange(start, end))
      .join(', ');
  };
}
