import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import type { SlotDetailSchema } from '../../redux/api/generated-api';
import { EnrollStudentSheet } from './EnrollStudentSheet';
import { EnrollmentDates } from './EnrollmentDates';
import { SlotStudentRow } from './SlotStudentRow';
import { UnenrollButton } from './UnenrollButton';

export function SlotStudents({ slot, enrollments }: SlotDetailSchema) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const enrollAction = {
    label: t('common.add'),
    accessibilityLabel: t('schedule.enroll.chooseStudent'),
    isDisabled: isReadOnly,
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <SectionHeader
        title={t('schedule.slots.students')}
        action={isAdmin ? enrollAction : undefined}
      />
      <ListGroup>
        {enrollments.map(({ student, ...enrollment }) => (
          <SlotStudentRow
            key={enrollment.id}
            student={student}
            hasChevron={!isAdmin}
            action={isAdmin && <UnenrollButton student={student} slot={slot} />}
            onPress={() =>
              navigation.navigate('StudentDetail', { studentId: student.id })
            }
          >
            <EnrollmentDates enrollment={enrollment} weekday={slot.weekday} />
          </SlotStudentRow>
        ))}
        {enrollments.length === 0 && (
          <ListRow
            leading={<IconCircle icon={Users} tone="neutral" />}
            title={t('schedule.slots.noStudentsTitle')}
            subtitle={t('schedule.slots.noStudentsDescription')}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <EnrollStudentSheet
          slot={slot}
          enrollments={enrollments}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
