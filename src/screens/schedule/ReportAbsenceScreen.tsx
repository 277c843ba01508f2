import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { TextField } from '../../components/inputs/TextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { RadioRow } from '../../components/lists/RadioRow';
import { Caption } from '../../components/text/Caption';
import { MAX_REASON_LENGTH } from '../../constants/scheduling';
import { useForm } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  useReportAbsencesMutation,
  type StudentScheduleSchema,
} from '../../redux/api/generated-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { addDays } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { toggleItem } from '../../utils/selection';
import { useUpcomingClosures } from '../closures/useUpcomingClosures';
import { FormScreen } from '../common/FormScreen';
import { useSlotFormats } from '../slots/useSlotFormats';
import { StudentCard } from './StudentCard';
import { StudentScheduleBoundary } from './StudentScheduleBoundary';
import { listExpectedDays } from './student-schedule';
import { useFirstReportableDate } from './useFirstReportableDate';

const PAGE_DAY_COUNT = 21;

const absenceFormSchema = z.object({
  dates: z.array(z.string()),
  reason: z.string().trim(),
});
const INITIAL_VALUES: z.input<typeof absenceFormSchema> = {
  dates: [],
  reason: '',
};

export function ReportAbsenceScreen({
  route,
}: RootScreenProps<'ReportAbsence'>) {
  const { t } = useTranslation();
  return (
    <StudentScheduleBoundary
      title={t('schedule.absence.title')}
      studentId={route.params.studentId}
    >
      {schedule => <AbsenceForm schedule={schedule} />}
    </StudentScheduleBoundary>
  );
}

function AbsenceForm({ schedule }: { schedule: StudentScheduleSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateFrom } = useFormats();
  const { formatSlotSummary } = useSlotFormats();
  const today = useToday();
  const closures = useUpcomingClosures();
  const [reportAbsences] = useReportAbsencesMutation();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const { student } = schedule;
  const firstDate = useFirstReportableDate(student.id);
  const days = listExpectedDays(schedule, closures, firstDate, dayCount);

  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: absenceFormSchema,
    async onSubmit(reportAbsencesBody) {
      const { items } = await reportAbsences({
        id: student.id,
        reportAbsencesBody,
      }).unwrap();
      showToast(t('schedule.absence.reported', { count: items.length }));
      navigation.goBack();
    },
  });
  const { dates } = form.values;

  function toggleDate(date: string) {
    form.setFieldValue('dates', toggleItem(dates, date));
  }

  return (
    <FormScreen
      title={t('schedule.absence.title')}
      form={form}
      submitLabel={t('schedule.absence.submit', { count: dates.length || 1 })}
      isSubmitDisabled={dates.length === 0}
    >
      <StudentCard
        name={student.name}
        title={t('schedule.absence.question', {
          name: getFirstName(student.name),
        })}
        subtitle={t('schedule.absence.hint')}
      />
      {days.length === 0 ? (
        <Caption isCentered>
          {t('schedule.absence.noDays', {
            date: formatDate(addDays(firstDate, dayCount)),
          })}
        </Caption>
      ) : (
        <ListGroup>
          {days.map(({ date, slots }) => (
            <RadioRow
              key={date}
              role="checkbox"
              title={formatDateFrom(date, today, 'weekdayLong')}
              subtitle={slots.map(formatSlotSummary).join('\n')}
              isSelected={dates.includes(date)}
              onPress={() => toggleDate(date)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        isCompact
        variant="text"
        label={t('schedule.absence.showLater')}
        onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
      />
      <TextField
        label={t('schedule.reason')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        {...form.bindField('reason')}
      />
    </FormScreen>
  );
}
