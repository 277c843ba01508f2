import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { showToast } from '../../../components/feedback/toast';
import { DateField } from '../../../components/inputs/DateField';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useToday } from '../../../hooks/useToday';
import {
  useCreateTimeOffMutation,
  type CreateTimeOffBody,
} from '../../../redux/api/generated-api';

const MAX_REASON_LENGTH = 500;

/** Time off lasts one day until a later last day is chosen. */
function resolveLastDate({ from, to }: CreateTimeOffBody): string {
  return to > from ? to : from;
}

export function RequestTimeOffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const [createTimeOff] = useCreateTimeOffMutation();
  const form = useForm({
    initialValues: { from: '', to: '', reason: '' },
    schema: z.object({
      from: z.string().min(1, t('team.timeOff.fromRequired')),
      to: z.string(),
      reason: z.string().trim(),
    }),
    async onSubmit(values) {
      const createTimeOffBody = {
        ...values,
        to: resolveLastDate(values),
        idempotencyKey,
      };
      await createTimeOff({ createTimeOffBody }).unwrap();
      showToast(t('team.timeOff.requested'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('team.timeOff.request')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('team.timeOff.send')} />}
      onClose={onClose}
    >
      <DateField
        label={t('team.timeOff.from')}
        today={today}
        minDate={today}
        {...form.bindField('from')}
      />
      <DateField
        label={t('team.timeOff.to')}
        today={today}
        minDate={form.values.from || today}
        {...form.bindField('to')}
        value={resolveLastDate(form.values)}
      />
      <TextField
        label={t('team.timeOff.reason')}
        hint={t('team.timeOff.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
