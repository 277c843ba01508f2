import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import type { Role } from '../../redux/api/generated-api';
import { useWindowSize } from '../../themes/useWindowSize';
import { joinDetails } from '../../utils/details';
import { SetupChecklist } from '../center/SetupChecklist';
import { TabScreen } from '../common/TabScreen';
import { NoStudentsState } from '../desk/NoStudentsState';
import { countStudentsInBuilding } from '../desk/desk-entries';
import { useDeskData, type DeskData } from '../desk/useDeskData';
import { useSyncBanner } from '../desk/useSyncBanner';
import { TrialCountdownBanner } from '../subscription/TrialCountdownBanner';
import { TodayBoard } from './TodayBoard';
import { TodaySkeleton } from './TodaySkeleton';

/** Whether first-run content replaces the board. It never hides a student who is on the board. */
function isSetupIncomplete({ students, days }: DeskData, role: Role): boolean {
  if (role !== 'admin' || days.size > 0) {
    return students.size === 0;
  }
  return ![...students.values()].some(({ guardians }) =>
    guardians.some(({ inviteStatus }) => inviteStatus !== null),
  );
}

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
  const hasBoard = !currentData || !isSetupIncomplete(currentData, role);

  const overline = joinDetails(
    isTablet && center.name,
    formatDate(today, hasBoard && !isTablet ? 'weekdayShort' : 'weekdayLong'),
    currentData &&
      hasBoard &&
      t('desk.inBuilding', {
        count: countStudentsInBuilding(currentData.groups),
      }),
  );

  function renderContent(data: DeskData) {
    if (hasBoard) {
      return <TodayBoard data={data} onRefresh={refetch} />;
    }
    return role === 'admin' ? (
      <SetupChecklist studentCount={data.students.size} />
    ) : (
      <NoStudentsState />
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.today')}
      overline={overline}
      isFullWidth={isTablet && hasBoard}
      isScrollable={!hasBoard}
      hasOfflineNotice={isTutor}
      pinnedContent={
        <>
          {!isTutor && syncBanner && <Banner {...syncBanner} />}
          <TrialCountdownBanner />
        </>
      }
      onRefresh={refetch}
    >
      <QueryBoundary
        isPadded={hasBoard}
        query={deskQuery}
        skeleton={<TodaySkeleton />}
      >
        {renderContent}
      </QueryBoundary>
    </TabScreen>
  );
}
