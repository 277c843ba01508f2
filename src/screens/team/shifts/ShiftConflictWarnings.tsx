import { skipToken } from '@reduxjs/toolkit/query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useFormats } from '../../../hooks/useFormats';
import {
  useListShiftConflictsQuery,
  type CreateShiftBody,
  type ShiftConflict,
  type UpdateShiftBody,
} from '../../../redux/api/generated-api';
import { preventLineBreaks } from '../../../utils/line-breaks';

const MAX_LISTED_DATE_COUNT = 3;

interface ShiftConflictWarningsProps {
  draft: CreateShiftBody & UpdateShiftBody;
  shiftId: string | undefined;
}

export function ShiftConflictWarnings({
  draft,
  shiftId,
}: ShiftConflictWarningsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { staffId, start, end } = draft;
  const { currentData } = useListShiftConflictsQuery(
    staffId && start < end ? { ...draft, staffId, shiftId } : skipToken,
  );
  const items = currentData?.items ?? [];
  const conflicts = [...new Set(items.map(item => item.conflict))];

  function formatConflictDates(conflict: ShiftConflict): string {
    const matchingItems = items.filter(item => item.conflict === conflict);
    const dates = matchingItems
      .slice(0, MAX_LISTED_DATE_COUNT)
      .map(item => preventLineBreaks(formatDate(item.date, 'short')))
      .join(', ');
    const unlistedCount = matchingItems.length - MAX_LISTED_DATE_COUNT;
    return unlistedCount > 0
      ? t('team.conflicts.moreDates', { dates, count: unlistedCount })
      : dates;
  }

  return conflicts.map(conflict => (
    <Banner
      key={conflict}
      tone="warning"
      icon={TriangleAlert}
      title={`${t(`team.conflicts.${conflict}`)}:`}
      message={formatConflictDates(conflict)}
    />
  ));
}
