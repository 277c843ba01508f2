import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Card } from '../../components/layout/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { Caption } from '../../components/text/Caption';
import type { StudentScheduleSchema } from '../../redux/api/generated-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { getFirstName } from '../../utils/names';
import { StackScreen } from '../common/StackScreen';
import { RequestDetails } from '../requests/RequestDetails';
import { EnrollmentRow } from '../slots/EnrollmentRow';
import { StudentScheduleBoundary } from './StudentScheduleBoundary';
import { SwitchForm } from './SwitchForm';
import { WithdrawRequestButton } from './WithdrawRequestButton';
import { isSwitchable } from './student-schedule';

export function RequestSwitchScreen({
  route,
  navigation,
}: RootScreenProps<'RequestSwitch'>) {
  const { t } = useTranslation();
  const { studentId, fromSlotId } = route.params;
  const title = t('schedule.switch.title');

  function renderStep({
    student,
    enrollments,
    pendingRequest,
  }: StudentScheduleSchema) {
    const name = getFirstName(student.name);
    if (pendingRequest) {
      return (
        <StackScreen title={title}>
          <IllustratedHeading
            isCompact
            icon={Clock}
            tone="warning"
            title={t('schedule.switch.pendingTitle', { name })}
            description={t('schedule.switch.pendingDescription')}
          />
          <Card>
            <RequestDetails request={pendingRequest} />
          </Card>
          <WithdrawRequestButton request={pendingRequest} />
        </StackScreen>
      );
    }

    const choices = enrollments.filter(isSwitchable);
    const selectedEnrollment =
      choices.length === 1
        ? choices[0]
        : choices.find(({ slot }) => slot.id === fromSlotId);
    if (selectedEnrollment) {
      return <SwitchForm student={student} enrollment={selectedEnrollment} />;
    }

    return (
      <StackScreen title={title}>
        <SectionHeader title={t('schedule.switch.chooseSession', { name })} />
        <ListGroup>
          {choices.map(enrollment => (
            <EnrollmentRow
              key={enrollment.id}
              enrollment={enrollment}
              hasChevron
              onPress={() =>
                navigation.setParams({ fromSlotId: enrollment.slot.id })
              }
            />
          ))}
        </ListGroup>
        <Caption>{t('schedule.switch.chooseSessionHint')}</Caption>
      </StackScreen>
    );
  }

  return (
    <StudentScheduleBoundary title={title} studentId={studentId}>
      {renderStep}
    </StudentScheduleBoundary>
  );
}
