import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { DateTile } from '../../../components/lists/DateTile';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormats } from '../../../hooks/useFormats';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { getShiftBadge } from './shift-badges';
import { useShiftText } from './useShiftText';

interface OwnShiftListProps {
  shifts: ShiftSchema[];
  onSelect: (shiftId: string) => void;
}

export function OwnShiftList({ shifts, onSelect }: OwnShiftListProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatTimeRange, getLocalDate } = useFormats();
  const { formatShiftDay } = useShiftText();
  return (
    <ListGroup>
      {shifts.map(shift => {
        const badge = getShiftBadge(shift, now, t);
        return (
          <ListRow
            key={shift.id}
            leading={
              <DateTile date={getLocalDate(shift.start)} caption="weekday" />
            }
            title={formatTimeRange(shift.start, shift.end)}
            subtitle={formatShiftDay(shift)}
            badge={badge && <Badge {...badge} />}
            hasChevron={!badge}
            onPress={() => onSelect(shift.id)}
          />
        );
      })}
    </ListGroup>
  );
}
