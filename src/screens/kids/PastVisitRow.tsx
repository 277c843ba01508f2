import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { DateTile } from '../../components/lists/DateTile';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import type { AttendanceSchema } from '../../redux/api/generated-api';
import { joinDetails } from '../../utils/details';
import { isPickupUnconfirmed } from '../../utils/visits';

interface PastVisitProps {
  visit: AttendanceSchema;
}

function PickupCaption({ visit }: PastVisitProps) {
  const { t } = useTranslation();
  if (isPickupUnconfirmed(visit)) {
    return (
      <Caption weight="semibold" color="dangerText">
        {t('kids.status.unconfirmed')}
      </Caption>
    );
  }
  if (visit.collectorType === 'alone') {
    return <Caption>{t('kids.status.leftAlone')}</Caption>;
  }
  return visit.collectorName ? (
    <Caption>
      {t('kids.status.leftWith', { name: visit.collectorName })}
    </Caption>
  ) : null;
}

export function PastVisitRow({ visit }: PastVisitProps) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormats();
  const { slot, checkInAt, note } = visit;
  const subject = slot?.subject ?? t('kids.walkIn');
  const dateTile = <DateTile date={visit.date} />;

  function buildTitle() {
    const endedAt = visit.pickedUpAt ?? visit.checkOutAt;
    if (checkInAt && endedAt) {
      return joinDetails(subject, formatTimeRange(checkInAt, endedAt));
    }
    const recordedAt = checkInAt ?? endedAt;
    return joinDetails(subject, recordedAt && formatTime(recordedAt));
  }

  if (visit.isAbsenceReported) {
    return (
      <ListRow
        leading={dateTile}
        title={t('kids.status.absent')}
        subtitle={t('kids.status.absenceReported')}
      />
    );
  }
  if (visit.status === 'absent') {
    return (
      <ListRow
        leading={dateTile}
        title={subject}
        subtitle={slot && formatTimeRange(slot.startsAt, slot.endsAt)}
        badge={<Badge label={t('kids.status.absent')} />}
      />
    );
  }
  return (
    <ListRow
      leading={dateTile}
      title={buildTitle()}
      subtitle={
        <>
          {note ? <Caption color="text">{note}</Caption> : null}
          <PickupCaption visit={visit} />
        </>
      }
    />
  );
}
