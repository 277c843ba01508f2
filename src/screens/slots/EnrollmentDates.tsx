import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { EnrollmentSchema } from '../../redux/api/generated-api';
import { getFirstOccurrence, getLastOccurrence } from '../../utils/dates';

interface EnrollmentDatesProps {
  enrollment: Pick<EnrollmentSchema, 'startsOn' | 'endsOn'>;
  weekday: number;
}

/** The first or last session of a seat. Renders nothing for a seat that is held from today on. */
export function EnrollmentDates({ enrollment, weekday }: EnrollmentDatesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const { startsOn, endsOn } = enrollment;
  const firstDate = getFirstOccurrence(weekday, startsOn);
  const lastDate = endsOn === null ? null : getLastOccurrence(weekday, endsOn);
  return (
    <>
      {startsOn > today && (
        <Caption weight="semibold" color="infoText">
          {t('schedule.startsOn', { date: formatDate(firstDate) })}
        </Caption>
      )}
      {lastDate !== null && (
        <Caption weight="semibold" color="warningText">
          {lastDate < today
            ? t('schedule.noSessionsLeft')
            : t('schedule.endsOn', { date: formatDate(lastDate) })}
        </Caption>
      )}
    </>
  );
}
