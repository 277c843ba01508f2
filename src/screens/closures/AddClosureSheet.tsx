import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { showToast } from '../../components/feedback/toast';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { FormSheet } from '../../components/modals/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import {
  useCreateClosureMutation,
  type ClosureSchema,
} from '../../redux/api/generated-api';

const MAX_REASON_LENGTH = 80;

/** A closure lasts one day until a later last day is chosen. */
function resolveEndDate({
  startsOn,
  endsOn,
}: {
  startsOn: string;
  endsOn: string;
}): string {
  return endsOn > startsOn ? endsOn : startsOn;
}

interface AddClosureSheetProps {
  onCreated: (closure: ClosureSchema) => void;
  onClose: () => void;
}

export function AddClosureSheet({ onCreated, onClose }: AddClosureSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [createClosure] = useCreateClosureMutation();
  const form = useForm({
    initialValues: { startsOn: '', endsOn: '', reason: '' },
    schema: z.object({
      startsOn: z.string().min(1, t('schedule.closures.startRequired')),
      endsOn: z.string(),
      reason: z.string().trim(),
    }),
    async onSubmit(values) {
      const createClosureBody = { ...values, endsOn: resolveEndDate(values) };
      onCreated(await createClosure({ createClosureBody }).unwrap());
      showToast(t('schedule.closures.created'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('schedule.closures.add')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('common.save')} />}
      onClose={onClose}
    >
      <DateField
        label={t('schedule.closures.startsOn')}
        today={today}
        minDate={today}
        {...form.bindField('startsOn')}
      />
      <DateField
        label={t('schedule.closures.endsOn')}
        today={today}
        minDate={form.values.startsOn || today}
        {...form.bindField('endsOn')}
        value={resolveEndDate(form.values)}
      />
      <TextField
        label={t('schedule.reason')}
        placeholder={t('schedule.closures.reasonPlaceholder')}
        hint={t('schedule.closures.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
