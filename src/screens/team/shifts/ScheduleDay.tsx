import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useToday } from '../../../hooks/useToday';
import type {
  ShiftSchema,
  TimeOffSchema,
} from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';
import { filterApprovedTimeOff } from '../time-off/time-off-filters';
import { ShiftAvatar } from './ShiftAvatar';
import { getShiftBadge } from './shift-badges';

interface ScheduleDayProps {
  date: string;
  shifts: ShiftSchema[];
  timeOffList: TimeOffSchema[];
  onAdd: () => void;
  onSelect: (shiftId: string) => void;
}

/** Those of shifts and timeOffList that fall on date. */
export function ScheduleDay({
  date,
  shifts,
  timeOffList,
  onAdd,
  onSelect,
}: ScheduleDayProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { formatDate, formatTimeRange, getLocalDate } = useFormats();
  const dayShifts = shifts.filter(({ start }) => getLocalDate(start) === date);
  const dayTimeOffList = filterApprovedTimeOff(timeOffList, date);
  const dateText = formatDate(date, 'weekdayShort');

  function renderShift(shift: ShiftSchema) {
    const badge = getShiftBadge(shift, now, t);
    return (
      <ListRow
        key={shift.id}
        leading={<ShiftAvatar shift={shift} />}
        title={shift.staffName ?? t('team.shifts.unassigned')}
        subtitle={formatTimeRange(shift.start, shift.end)}
        badge={badge && <Badge {...badge} />}
        hasChevron={!badge}
        onPress={() => onSelect(shift.id)}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={joinDetails(date === today && t('common.today'), dateText)}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('team.schedule.addOn', { date: dateText }),
          isDisabled: isReadOnly,
          onPress: onAdd,
        }}
      />
      {dayShifts.length === 0 && dayTimeOffList.length === 0 ? (
        <Caption>{t('team.schedule.noShifts')}</Caption>
      ) : (
        <ListGroup>
          {dayShifts.map(renderShift)}
          {dayTimeOffList.map(timeOff => (
            <ListRow
              key={timeOff.id}
              leading={<IconCircle icon={TreePalm} tone="neutral" />}
              title={timeOff.staffName}
              titleColor="textSecondary"
              subtitle={t('team.timeOff.dayOff')}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
