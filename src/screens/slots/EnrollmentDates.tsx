import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { EnrollmentSchema } from '../../redux/api/generated-api';

interface EnrollmentDatesProps {
  enrollment: Pick<EnrollmentSchema, 'startsOn' | 'endsOn'>;
}

/** When a seat starts or ends. Renders nothing for one that is held from today on. */
export function EnrollmentDates({ enrollment }: EnrollmentDatesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const { startsOn, endsOn } = enrollment;
  return (
    <>
      {startsOn > today && (
        <Caption weight="semibold" color="infoText">
          {t('schedule.startsOn', { date: formatDate(startsOn) })}
        </Caption>
      )}
      {endsOn !== null && (
        <Caption weight="semibold" color="warningText">
          {t('schedule.endsOn', { date: formatDate(endsOn) })}
        </Caption>
      )}
    </>
  );
}
