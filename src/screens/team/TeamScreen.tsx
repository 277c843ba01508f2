import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useMembership } from '../../hooks/useMembership';
import { useListTeamPostsQuery } from '../../redux/api/generated-api';
import {
  useListCertificationsQuery,
  useListOpenCoverRequestsQuery,
  useListOwnShiftsQuery,
  useListTimeOffQuery,
} from '../../redux/api/team-api';
import { useTheme } from '../../themes/ThemeProvider';
import { TabScreen } from '../common/TabScreen';
import { SectionsSkeleton } from './SectionsSkeleton';
import { TeamTiles } from './TeamTiles';
import { TeamPostCard } from './board/TeamPostCard';
import { CertificationWarnings } from './certifications/CertificationWarnings';
import { OpenCoversSection } from './covers/OpenCoversSection';
import { MyShiftsSection } from './shifts/MyShiftsSection';

export function TeamScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { role } = useMembership();
  const shiftsQuery = useListOwnShiftsQuery();
  const coversQuery = useListOpenCoverRequestsQuery();
  const timeOffQuery = useListTimeOffQuery();
  const certificationsQuery = useListCertificationsQuery();
  const postsQuery = useListTeamPostsQuery({ limit: 1 });
  const certifications = certificationsQuery.currentData?.items ?? [];
  const latestPost = postsQuery.currentData?.items[0];

  function refetchQueries() {
    const queries = [
      shiftsQuery,
      coversQuery,
      timeOffQuery,
      certificationsQuery,
      postsQuery,
    ];
    return Promise.all(queries.map(query => query.refetch()));
  }

  const scheduleQuery = {
    currentData: shiftsQuery.currentData &&
      coversQuery.currentData && {
        shifts: shiftsQuery.currentData.items,
        coverRequests: coversQuery.currentData.items,
      },
    error: shiftsQuery.error ?? coversQuery.error,
    isFetching: shiftsQuery.isFetching || coversQuery.isFetching,
    refetch: refetchQueries,
  };

  return (
    <TabScreen title={t('common.tabs.team')} onRefresh={refetchQueries}>
      <CertificationWarnings certifications={certifications} />
      <View style={tw`gap-3`}>
        <QueryBoundary
          query={scheduleQuery}
          skeleton={<SectionsSkeleton rowCounts={[2, 1]} />}
        >
          {({ shifts, coverRequests }) => (
            <>
              <MyShiftsSection shifts={shifts} />
              <OpenCoversSection coverRequests={coverRequests} />
            </>
          )}
        </QueryBoundary>
      </View>
      <TeamTiles
        timeOffList={timeOffQuery.currentData?.items ?? []}
        certifications={certifications}
      />
      {role === 'admin' && (
        <ListGroup>
          <ListRow
            hasChevron
            leading={<IconCircle icon={CalendarRange} tone="teal" />}
            title={t('team.schedule.title')}
            subtitle={t('team.schedule.subtitle')}
            onPress={() => navigation.navigate('TeamSchedule')}
          />
          <ListRow
            hasChevron
            leading={<IconCircle icon={Users} tone="info" />}
            title={t('team.availability.teamTitle')}
            subtitle={t('team.availability.teamSubtitle')}
            onPress={() => navigation.navigate('TeamAvailability')}
          />
        </ListGroup>
      )}
      {latestPost && (
        <>
          <SectionHeader title={t('team.board.latest')} />
          <TeamPostCard
            post={latestPost}
            numberOfLines={3}
            onPress={() => navigation.navigate('TeamBoard')}
          />
        </>
      )}
    </TabScreen>
  );
}
