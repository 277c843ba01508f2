import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { useGetSlotQuery } from '../../redux/api/scheduling-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { StackScreen } from '../common/StackScreen';
import { DeleteSlotButton } from './DeleteSlotButton';
import { SlotStudents } from './SlotStudents';
import { SlotSummary } from './SlotSummary';

export function SlotDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SlotDetail'>) {
  const { t } = useTranslation();
  const { slotId } = route.params;
  const isAdmin = useMembership().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const slotQuery = useGetSlotQuery({ id: slotId });

  return (
    <StackScreen
      headerAction={
        isAdmin &&
        slotQuery.isSuccess && (
          <InlineButton
            label={t('common.edit')}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('EditSlot', { slotId })}
          />
        )
      }
      onRefresh={slotQuery.refetch}
    >
      <QueryBoundary
        query={slotQuery}
        skeleton={<ListSkeleton isGrouped rowCount={5} />}
      >
        {({ slot, enrollments }) => (
          <>
            <SlotSummary slot={slot} />
            <SlotStudents slot={slot} enrollments={enrollments} />
            {isAdmin && (
              <DeleteSlotButton
                slot={slot}
                enrollments={enrollments}
                onDeleted={navigation.goBack}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
