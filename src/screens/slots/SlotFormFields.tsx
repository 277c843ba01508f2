import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { TextField } from '../../components/inputs/TextField';
import { TimeField } from '../../components/inputs/TimeField';
import { WeekdaysField } from '../../components/inputs/WeekdaysField';
import { useListSlotsQuery } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { MAX_SUBJECT_LENGTH, shiftEndTime, type SlotForm } from './slot-form';

interface SlotFormFieldsProps {
  form: SlotForm;
  isSingleWeekday?: boolean;
}

export function SlotFormFields({ form, isSingleWeekday }: SlotFormFieldsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const slots = useListSlotsQuery().currentData?.items ?? [];
  const knownSubjects = [...new Set(slots.map(slot => slot.subject))].sort();
  const subjectField = form.bindField('subject');
  const timeColumnStyle = tw.style(!isNarrow && 'flex-1');

  async function changeStartTime(startTime: string) {
    await form.setFieldValue('endTime', shiftEndTime(form.values, startTime));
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
      <View style={tw.style('gap-3', !isNarrow && 'flex-row')}>
        <View style={timeColumnStyle}>
          <TimeField
            label={t('schedule.slotForm.startTime')}
            value={form.values.startTime}
            onChange={changeStartTime}
          />
        </View>
        <View style={timeColumnStyle}>
          <TimeField
            label={t('schedule.slotForm.endTime')}
            {...form.bindField('endTime')}
          />
        </View>
      </View>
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
