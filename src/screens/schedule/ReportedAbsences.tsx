import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { DateTile } from '../../components/lists/DateTile';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useFormats } from '../../hooks/useFormats';
import {
  useDeleteReportedAbsenceMutation,
  type ReportedAbsenceSchema,
  type StudentScheduleSchema,
} from '../../redux/api/generated-api';
import { getWeekday } from '../../utils/dates';
import { getFirstName } from '../../utils/names';

export function ReportedAbsences({
  student,
  absences,
}: Pick<StudentScheduleSchema, 'student' | 'absences'>) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormats();
  const [deleteAbsence] = useDeleteReportedAbsenceMutation();
  const [selectedAbsence, setSelectedAbsence] =
    useState<ReportedAbsenceSchema>();
  const name = getFirstName(student.name);

  async function handleConfirm(absence: ReportedAbsenceSchema) {
    await deleteAbsence({ id: absence.id }).unwrap();
    showToast(t('schedule.absence.deleted'));
  }

  return (
    <>
      <SectionHeader title={t('schedule.absence.listTitle', { name })} />
      <ListGroup>
        {absences.map(absence => (
          <ListRow
            key={absence.id}
            leading={<DateTile date={absence.date} />}
            title={formatWeekday(getWeekday(absence.date))}
            subtitle={absence.reason}
            action={
              <InlineButton
                label={t('schedule.absence.delete')}
                accessibilityLabel={t('schedule.absence.deleteOn', {
                  date: formatDate(absence.date),
                })}
                onPress={() => setSelectedAbsence(absence)}
              />
            }
          />
        ))}
      </ListGroup>
      {selectedAbsence && (
        <ConfirmSheet
          icon={CalendarCheck}
          title={t('schedule.absence.deleteTitle')}
          description={t('schedule.absence.deleteDescription', {
            name,
            date: formatDate(selectedAbsence.date),
          })}
          confirmLabel={t('schedule.absence.delete')}
          onConfirm={() => handleConfirm(selectedAbsence)}
          onClose={() => setSelectedAbsence(undefined)}
        />
      )}
    </>
  );
}
