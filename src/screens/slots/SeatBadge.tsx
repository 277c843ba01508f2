import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';

export function SeatBadge({
  availableSeatCount,
}: {
  availableSeatCount: number;
}) {
  const { t } = useTranslation();
  if (availableSeatCount === 0) {
    return <Badge tone="danger" label={t('schedule.full')} />;
  }
  return (
    <Badge
      tone={availableSeatCount === 1 ? 'warning' : 'primary'}
      label={t('schedule.seats', { count: availableSeatCount })}
    />
  );
}
