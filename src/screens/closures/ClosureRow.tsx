import { useTranslation } from 'react-i18next';
import { DateTile } from '../../components/lists/DateTile';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import type { ClosureSchema } from '../../redux/api/generated-api';
import { useClosureText } from './useClosureText';

interface ClosureRowProps extends Pick<ListRowProps, 'badge' | 'action'> {
  closure: ClosureSchema;
}

export function ClosureRow({ closure, ...rowProps }: ClosureRowProps) {
  const { t } = useTranslation();
  const { formatClosureDates } = useClosureText();
  return (
    <ListRow
      leading={<DateTile date={closure.startsOn} />}
      title={closure.reason ?? t('schedule.closures.closed')}
      subtitle={formatClosureDates(closure)}
      {...rowProps}
    />
  );
}
