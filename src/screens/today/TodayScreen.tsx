import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useWindowSize } from '../../themes/useWindowSize';
import { NoStudentsState } from '../desk/NoStudentsState';
import { countStudentsInBuilding } from '../desk/desk-entries';
import { useDeskData } from '../desk/useDeskData';
import { joinDetails } from '../desk/useEntryTexts';
import { useSyncBanner } from '../desk/useSyncBanner';
import { TabScreen } from '../shared/TabScreen';
import { TodayBoard } from './TodayBoard';
import { TodaySkeleton } from './TodaySkeleton';

export function TodayScreen() {
  const { t } = useTranslation();
  const { role, center } = useMembership();
  const { isTablet } = useWindowSize();
  const { formatDate } = useFormats();
  const today = useToday();
  const syncBanner = useSyncBanner();
  const deskQuery = useDeskData();
  const { currentData, refetch } = deskQuery;
  const isTutor = role === 'tutor';
  const isRosterEmpty = currentData?.students.size === 0;

  const overline = joinDetails(
    isTablet && center.name,
    formatDate(
      today,
      isTablet || isRosterEmpty ? 'weekdayLong' : 'weekdayShort',
    ),
    currentData &&
      !isRosterEmpty &&
      t('desk.inBuilding', {
        count: countStudentsInBuilding(currentData.groups),
      }),
  );

  return (
    <TabScreen
      title={t('common.tabs.today')}
      overline={overline}
      isFullWidth={isTablet && !isRosterEmpty}
      isScrollable={isRosterEmpty}
      hasOfflineNotice={isTutor}
      pinnedContent={!isTutor && syncBanner && <Banner {...syncBanner} />}
      onRefresh={refetch}
    >
      {isRosterEmpty ? (
        <NoStudentsState />
      ) : (
        <QueryBoundary isPadded query={deskQuery} skeleton={<TodaySkeleton />}>
          {data => <TodayBoard data={data} onRefresh={refetch} />}
        </QueryBoundary>
      )}
    </TabScreen>
  );
}
