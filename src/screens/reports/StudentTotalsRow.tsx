import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import { Avatar } from '../../components/images/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import type { ReportStudentSchema } from '../../redux/api/generated-api';
import { joinDetails } from '../../utils/details';
import { METRICS, TONE_BY_METRIC, type Metric } from './metrics';

interface StudentTotalsRowProps {
  student: ReportStudentSchema;
  metric: Metric;
}

export function StudentTotalsRow({ student, metric }: StudentTotalsRowProps) {
  const { t } = useTranslation();
  const formatCount = (name: Metric) =>
    t(`reports.metrics.${name}.count`, { count: student[name] });
  const otherCounts = METRICS.filter(
    name => name !== metric && student[name] > 0,
  ).map(formatCount);
  const details = student.isDeleted
    ? [t('reports.deleted'), ...otherCounts]
    : otherCounts;
  return (
    <ListRow
      title={student.name}
      subtitle={details.length > 0 && joinDetails(...details)}
      leading={<Avatar name={student.name} size={40} />}
      badge={
        <Badge tone={TONE_BY_METRIC[metric]} label={formatCount(metric)} />
      }
    />
  );
}
