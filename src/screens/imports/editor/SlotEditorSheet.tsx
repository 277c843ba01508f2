import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { TextField } from '../../../components/inputs/TextField';
import { TimeRangeFields } from '../../../components/inputs/TimeRangeFields';
import { WeekdaysField } from '../../../components/inputs/WeekdaysField';
import type { TimeRange } from '../../../components/inputs/time-range';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';
import type { ImportSlotSchema } from '../../../redux/api/generated-api';
import { createSlotSchema, MAX_NAME_LENGTH } from './row-form';

const NEW_SLOT: ImportSlotSchema = {
  weekday: 1,
  startTime: '16:00',
  endTime: '17:00',
  subject: '',
};

interface SlotEditorSheetProps {
  slot?: ImportSlotSchema;
  onSave: (slot: ImportSlotSchema) => void;
  onClose: () => void;
}

export function SlotEditorSheet({
  slot,
  onSave,
  onClose,
}: SlotEditorSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: slot ?? NEW_SLOT,
    schema: createSlotSchema(t),
    onSubmit(values) {
      onSave(values);
      onClose();
    },
  });

  async function changeTimes({ startTime, endTime }: TimeRange) {
    await form.setFieldValue('endTime', endTime);
    await form.setFieldValue('startTime', startTime);
  }

  return (
    <FormSheet
      title={t(slot ? 'imports.editor.editSlot' : 'imports.editor.addSlot')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.done')} />}
    >
      <WeekdaysField
        isSingleChoice
        label={t('imports.editor.weekday')}
        value={[form.values.weekday]}
        onChange={([weekday]) => form.setFieldValue('weekday', weekday)}
      />
      <TimeRangeFields
        value={form.values}
        error={form.getFieldError('endTime')}
        onChange={changeTimes}
      />
      <TextField
        label={t('imports.editor.subject')}
        maxLength={MAX_NAME_LENGTH}
        {...form.bindField('subject')}
      />
    </FormSheet>
  );
}
