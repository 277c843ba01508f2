import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { useListStudentEnrollmentsQuery } from '../../redux/api/scheduling-api';
import { EnrollInSlotSheet } from './EnrollInSlotSheet';
import { EnrollmentRow } from './EnrollmentRow';
import { UnenrollButton } from './UnenrollButton';

/** The Sessions section of a student's screen. An admin can enroll and unenroll. */
export function StudentEnrollments({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const enrollmentsQuery = useListStudentEnrollmentsQuery({ id: studentId });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canEnroll = isAdmin && enrollmentsQuery.currentData?.student.active;

  const enrollAction = {
    label: t('common.add'),
    accessibilityLabel: t('schedule.enroll.addToSlot'),
    isDisabled: isReadOnly,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <SectionHeader
        title={t('schedule.slots.title')}
        action={canEnroll ? enrollAction : undefined}
      />
      <QueryBoundary
        query={enrollmentsQuery}
        skeleton={<ListSkeleton isGrouped rowCount={1} />}
      >
        {({ student, items: enrollments }) => (
          <>
            <ListGroup>
              {enrollments.map(enrollment => (
                <EnrollmentRow
                  key={enrollment.id}
                  enrollment={enrollment}
                  hasChevron={!isAdmin}
                  action={
                    isAdmin && (
                      <UnenrollButton
                        student={student}
                        slot={enrollment.slot}
                      />
                    )
                  }
                  onPress={() =>
                    navigation.navigate('SlotDetail', {
                      slotId: enrollment.slot.id,
                    })
                  }
                />
              ))}
              {enrollments.length === 0 && (
                <ListRow
                  leading={<IconCircle icon={CalendarDays} tone="neutral" />}
                  title={t('schedule.enroll.emptyTitle')}
                  subtitle={t(
                    student.active
                      ? 'schedule.enroll.emptyDescription'
                      : 'schedule.enroll.inactive',
                  )}
                />
              )}
            </ListGroup>
            {isSheetOpen && (
              <EnrollInSlotSheet
                student={student}
                enrollments={enrollments}
                onClose={() => setIsSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </>
  );
}
