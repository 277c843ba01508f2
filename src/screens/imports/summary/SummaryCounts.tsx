import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { ImportSummarySchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';

export function SummaryCounts({ summary }: { summary: ImportSummarySchema }) {
  const { t } = useTranslation();

  function describeCounts(
    totalCount: number,
    newCount: number,
    updatedCount = 0,
  ) {
    const parts = [
      { name: 'added', total: newCount },
      { name: 'updated', total: updatedCount },
      { name: 'existing', total: totalCount - newCount - updatedCount },
    ] as const;
    const texts = parts
      .filter(({ total }) => total > 0)
      .map(({ name, total }) => t(`imports.summary.${name}`, { count: total }));
    return joinDetails(...texts) || t('imports.summary.none');
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle icon={GraduationCap} tone="accent" />}
        title={t('imports.counts.students', { count: summary.studentCount })}
        subtitle={describeCounts(
          summary.studentCount,
          summary.newStudentCount,
          summary.updatedStudentCount,
        )}
      />
      <ListRow
        leading={<IconCircle icon={Users} tone="teal" />}
        title={t('imports.counts.guardians', { count: summary.guardianCount })}
        subtitle={describeCounts(
          summary.guardianCount,
          summary.newGuardianCount,
        )}
      />
      <ListRow
        leading={<IconCircle icon={CalendarDays} tone="info" />}
        title={t('imports.counts.slots', { count: summary.slotCount })}
        subtitle={describeCounts(summary.slotCount, summary.newSlotCount)}
      />
    </ListGroup>
  );
}
