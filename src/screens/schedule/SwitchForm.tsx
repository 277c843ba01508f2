import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { MAX_REASON_LENGTH } from '../../constants/scheduling';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useToday } from '../../hooks/useToday';
import {
  useCreateScheduleRequestMutation,
  useListSwitchOptionsQuery,
  type EnrollmentSchema,
  type SlotListSchema,
  type SlotStudentSchema,
} from '../../redux/api/generated-api';
import { addDays } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { FormScreen } from '../common/FormScreen';
import { useSlotFormats } from '../slots/useSlotFormats';
import { StudentCard } from './StudentCard';
import { SwitchOptions } from './SwitchOptions';
import { useMessageCenterAction } from './useMessageCenterAction';

interface SwitchFormProps {
  student: SlotStudentSchema;
  enrollment: EnrollmentSchema;
}

export function SwitchForm({ student, enrollment }: SwitchFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormats();
  const { formatSlotTime } = useSlotFormats();
  const messageCenterAction = useMessageCenterAction();
  const today = useToday();
  const hasStarted = enrollment.startsOn <= today;
  const [startsOn, setStartsOn] = useState(
    hasStarted ? addDays(today, 1) : enrollment.startsOn,
  );
  const fromSlotId = enrollment.slot.id;
  // Other families' moves change the seats without an event for this one.
  const optionsQuery = useListSwitchOptionsQuery(
    { id: student.id, fromSlotId, startsOn },
    { refetchOnMountOrArgChange: true },
  );
  const idempotencyKey = useIdempotencyKey();
  const [createRequest] = useCreateScheduleRequestMutation();

  const form = useForm({
    initialValues: { toSlotId: '', reason: '' },
    schema: z.object({ toSlotId: z.string(), reason: z.string().trim() }),
    async onSubmit(values) {
      await createRequest({
        createScheduleRequestBody: {
          studentId: student.id,
          fromSlotId,
          startsOn,
          ...values,
          idempotencyKey,
        },
      }).unwrap();
      showToast(t('schedule.switch.sent'));
      navigation.goBack();
    },
  });
  const hasSelectedOption = optionsQuery.currentData?.items.some(
    slot => slot.id === form.values.toSlotId,
  );

  function renderOptions({ items: slots }: SlotListSchema) {
    if (slots.length === 0) {
      return (
        <EmptyState
          isCompact
          icon={CalendarSearch}
          tone="neutral"
          title={t('schedule.switch.noOptionsTitle')}
          description={t('schedule.switch.noOptionsDescription')}
          action={messageCenterAction}
        />
      );
    }
    return (
      <>
        <SectionHeader title={t('schedule.switch.options')} />
        <SwitchOptions
          slots={slots}
          subject={enrollment.slot.subject}
          {...form.bindField('toSlotId')}
        />
        <TextField
          isLabelHidden
          label={t('schedule.reason')}
          placeholder={t('schedule.reason')}
          maxLength={MAX_REASON_LENGTH}
          returnKeyType="done"
          {...form.bindField('reason')}
        />
      </>
    );
  }

  return (
    <FormScreen
      title={t('schedule.switch.title')}
      form={form}
      submitLabel={t('schedule.switch.submit')}
      isSubmitDisabled={!hasSelectedOption}
      onRefresh={optionsQuery.refetch}
    >
      <StudentCard
        name={student.name}
        title={t('schedule.switch.session', {
          name: getFirstName(student.name),
          subject: enrollment.slot.subject,
        })}
        subtitle={t('schedule.switch.currentTime', {
          time: formatSlotTime(enrollment.slot),
        })}
      />
      <DateField
        isLabelHidden
        label={t('schedule.switch.startDate')}
        valueText={t('schedule.switch.everyWeekFrom', {
          date: formatDate(startsOn),
        })}
        today={today}
        minDate={hasStarted ? today : enrollment.startsOn}
        value={startsOn}
        onChange={setStartsOn}
      />
      <QueryBoundary
        query={optionsQuery}
        skeleton={<ListSkeleton isGrouped rowCount={3} />}
      >
        {renderOptions}
      </QueryBoundary>
    </FormScreen>
  );
}
