import ChartColumn from 'lucide-react-native/icons/chart-column';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { AppList } from '../../components/lists/AppList';
import { Caption } from '../../components/text/Caption';
import type { AttendanceReportSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { DailyChart } from './DailyChart';
import { MetricTiles } from './MetricTiles';
import { StudentTotalsRow } from './StudentTotalsRow';
import type { Metric } from './metrics';

interface ReportContentProps {
  report: AttendanceReportSchema;
  onRefresh: () => unknown;
}

export function ReportContent({ report, onRefresh }: ReportContentProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [metric, setMetric] = useState<Metric>('visitCount');
  const { totals, days, students } = report;

  if (students.length === 0) {
    return (
      <View style={tw`flex-1 px-5`}>
        <EmptyState
          icon={ChartColumn}
          tone="info"
          title={t('reports.empty.title')}
          description={t('reports.empty.description')}
        />
      </View>
    );
  }
  return (
    <AppList
      data={students
        .filter(student => student[metric] > 0)
        .sort((left, right) => right[metric] - left[metric])}
      keyExtractor={student => student.studentId}
      renderItem={({ item }) => (
        <StudentTotalsRow student={item} metric={metric} />
      )}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-1`}>
          <MetricTiles
            totals={totals}
            selectedMetric={metric}
            onSelect={setMetric}
          />
          <DailyChart days={days} />
          {totals.unconfirmedPickupCount > 0 && (
            <Banner
              tone="warning"
              icon={TriangleAlert}
              message={t('reports.unconfirmed', {
                count: totals.unconfirmedPickupCount,
              })}
            />
          )}
          <SectionHeader title={t(`reports.metrics.${metric}.byStudent`)} />
          <Caption style={tw`-mt-2`}>
            {t(`reports.metrics.${metric}.definition`)}
          </Caption>
        </View>
      }
      ListEmptyComponent={
        <Caption isCentered style={tw`py-6`}>
          {t('reports.none')}
        </Caption>
      }
    />
  );
}
