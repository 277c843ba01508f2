import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { TextField } from '../../components/inputs/TextField';
import { TimeRangeFields } from '../../components/inputs/TimeRangeFields';
import { WeekdaysField } from '../../components/inputs/WeekdaysField';
import type { TimeRange } from '../../components/inputs/time-range';
import { useListSlotsQuery } from '../../redux/api/generated-api';
import { MAX_SUBJECT_LENGTH, type SlotForm } from './slot-form';

interface SlotFormFieldsProps {
  form: SlotForm;
  isSingleWeekday?: boolean;
}

export function SlotFormFields({ form, isSingleWeekday }: SlotFormFieldsProps) {
  const { t } = useTranslation();
  const slots = useListSlotsQuery().currentData?.items ?? [];
  const knownSubjects = [...new Set(slots.map(slot => slot.subject))].sort();
  const subjectField = form.bindField('subject');

  async function changeTimes({ startTime, endTime }: TimeRange) {
    await form.setFieldValue('endTime', endTime);
    await form.setFieldValue('startTime', startTime);
  }

  return (
    <>
      <TextField
        label={t('schedule.slotForm.subject')}
        placeholder={t('schedule.slotForm.subjectPlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={MAX_SUBJECT_LENGTH}
        {...subjectField}
      />
      {knownSubjects.length > 0 && (
        <ChipSelect
          options={knownSubjects.map(subject => ({
            value: subject,
            label: subject,
          }))}
          value={subjectField.value}
          onChange={subjectField.onChange}
        />
      )}
      <WeekdaysField
        label={t(
          isSingleWeekday
            ? 'schedule.slotForm.weekday'
            : 'schedule.slotForm.weekdays',
        )}
        hint={isSingleWeekday ? undefined : t('schedule.slotForm.weekdaysHint')}
        isSingleChoice={isSingleWeekday}
        {...form.bindField('weekdays')}
      />
      <TimeRangeFields
        value={form.values}
        error={form.getFieldError('endTime')}
        onChange={changeTimes}
      />
      <TextField
        label={t('schedule.slotForm.capacity')}
        hint={t('schedule.slotForm.capacityHint')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        {...form.bindField('capacity')}
      />
    </>
  );
}
