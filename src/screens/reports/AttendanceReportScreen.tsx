import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  useGetAttendanceReportQuery,
  useLazyExportAttendanceReportQuery,
} from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { ReportContent } from './ReportContent';
import { ReportRangePicker } from './ReportRangePicker';
import { buildRecentRange } from './report-range';

const DEFAULT_DAY_COUNT = 30;

export function AttendanceReportScreen() {
  const { t } = useTranslation();
  const { share } = useServices();
  const [range, setRange] = useState(
    buildRecentRange(useToday(), DEFAULT_DAY_COUNT),
  );
  const reportQuery = useGetAttendanceReportQuery(range, {
    refetchOnMountOrArgChange: true,
  });
  const [exportReport] = useLazyExportAttendanceReportQuery();
  const [shareReport, isSharing] = useAsyncAction(async () => {
    const { fileName, contentBase64 } = await exportReport(range).unwrap();
    await share.shareFile({
      fileName,
      dataUrl: `data:text/csv;base64,${contentBase64}`,
    });
  });
  const hasRecords = Boolean(reportQuery.currentData?.students.length);

  return (
    <StackScreen
      title={t('center.menu.AttendanceReport')}
      isScrollable={false}
      pinnedContent={<ReportRangePicker range={range} onChange={setRange} />}
      footer={
        hasRecords && (
          <Button
            icon={Share}
            label={t('reports.export')}
            isBusy={isSharing}
            onPress={shareReport}
          />
        )
      }
    >
      <QueryBoundary isPadded query={reportQuery} skeleton={<ReportSkeleton />}>
        {report => (
          <ReportContent report={report} onRefresh={reportQuery.refetch} />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock classes="h-19 rounded-card" />
      <SkeletonBlock classes="h-56 rounded-card" />
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}
