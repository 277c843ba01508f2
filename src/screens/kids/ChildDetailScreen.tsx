import { useRoute } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { PagedList } from '../../components/lists/PagedList';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { useListPastVisitsInfiniteQuery } from '../../redux/api/attendance-api';
import { useTheme } from '../../themes/ThemeProvider';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { joinDetails } from '../../utils/details';
import { StackScreen } from '../common/StackScreen';
import { DayPanels } from './DayPanels';
import { ChildDetailSkeleton } from './KidsSkeleton';
import { PastVisitRow } from './PastVisitRow';
import { PickupActions, type PickupActionsProps } from './PickupActions';
import { WeeklySlots } from './WeeklySlots';
import { getAttendanceKey } from './kids';
import { useKidsQuery } from './useKidsQuery';
import { useSignalSender } from './useSignalSender';

function ChildOverview({ kid, sender }: PickupActionsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  const { name, grade } = kid.student;
  return (
    <View style={tw`gap-3 pb-1.5`}>
      <PersonHeader
        isLarge
        name={name}
        subtitle={joinDetails(
          grade && t('common.grade', { grade }),
          center.name,
        )}
      />
      <SectionHeader title={t('common.today')} />
      <DayPanels kid={kid} />
      <PickupActions kid={kid} sender={sender} />
      <WeeklySlots student={kid.student} />
      <SectionHeader title={t('kids.detail.pastVisits')} />
    </View>
  );
}

function ChildDetail({
  kid,
  sender,
  onRefresh,
}: PickupActionsProps & { onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const today = useToday();
  const visitsQuery = useListPastVisitsInfiniteQuery({
    studentId: kid.student.id,
    beforeDate: today,
  });
  return (
    <PagedList
      query={visitsQuery}
      keyExtractor={getAttendanceKey}
      renderItem={({ item }) => <PastVisitRow visit={item} />}
      onRefresh={() => Promise.all([onRefresh(), visitsQuery.refetch()])}
      ListHeaderComponent={<ChildOverview kid={kid} sender={sender} />}
      ListEmptyComponent={
        <QueryBoundary
          query={visitsQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {() => (
            <EmptyState
              isCompact
              icon={NotebookPen}
              title={t('kids.detail.noVisits')}
              description={t('kids.detail.noVisitsHint')}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

export function ChildDetailScreen() {
  const { t } = useTranslation();
  const { studentId } =
    useRoute<RootScreenProps<'ChildDetail'>['route']>().params;
  const kidsQuery = useKidsQuery();
  const sender = useSignalSender(kidsQuery.currentData);

  return (
    <StackScreen isScrollable={false}>
      <QueryBoundary
        query={kidsQuery}
        skeleton={<ChildDetailSkeleton />}
        isPadded
      >
        {kids => {
          const kid = kids.find(({ student }) => student.id === studentId);
          return kid ? (
            <ChildDetail
              kid={kid}
              sender={sender}
              onRefresh={kidsQuery.refetch}
            />
          ) : (
            <EmptyState
              tone="neutral"
              icon={UserX}
              title={t('kids.detail.unavailable')}
              description={t('kids.detail.unavailableHint')}
            />
          );
        }}
      </QueryBoundary>
    </StackScreen>
  );
}
