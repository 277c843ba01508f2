import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListGroup } from '../../components/lists/ListGroup';
import type { StudentScheduleSchema } from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { EnrollmentRow } from '../slots/EnrollmentRow';
import { ReportedAbsences } from './ReportedAbsences';
import { isSwitchable } from './student-schedule';
import { useMessageCenterAction } from './useMessageCenterAction';

export function StudentSchedule({
  schedule,
}: {
  schedule: StudentScheduleSchema;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messageCenterAction = useMessageCenterAction();
  const { student, enrollments, absences } = schedule;
  const studentId = student.id;

  if (enrollments.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={CalendarDays}
        title={t('schedule.family.noSessionsTitle', {
          name: getFirstName(student.name),
        })}
        description={t('schedule.family.emptyDescription')}
        action={messageCenterAction}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {enrollments.map(enrollment =>
          isSwitchable(enrollment) ? (
            <EnrollmentRow
              key={enrollment.id}
              enrollment={enrollment}
              hasChevron
              onPress={() =>
                navigation.navigate('RequestSwitch', {
                  studentId,
                  fromSlotId: enrollment.slot.id,
                })
              }
            />
          ) : (
            <EnrollmentRow key={enrollment.id} enrollment={enrollment} />
          ),
        )}
      </ListGroup>
      <Button
        icon={ArrowLeftRight}
        label={t('schedule.switch.title')}
        isDisabled={!enrollments.some(isSwitchable)}
        onPress={() => navigation.navigate('RequestSwitch', { studentId })}
      />
      <Button
        variant="secondary"
        icon={CalendarX}
        label={t('schedule.absence.title')}
        onPress={() => navigation.navigate('ReportAbsence', { studentId })}
      />
      {absences.length > 0 && (
        <ReportedAbsences student={student} absences={absences} />
      )}
    </>
  );
}
