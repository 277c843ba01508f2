import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { showToast } from '../../components/feedback/toast';
import { DateField } from '../../components/inputs/DateField';
import { TextField } from '../../components/inputs/TextField';
import { FormSheet } from '../../components/modals/FormSheet';
import { useForm } from '../../hooks/useForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useToday } from '../../hooks/useToday';
import {
  useCreateClosureMutation,
  useUpdateClosureMutation,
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

interface ClosureSheetProps {
  /** Omitted for a new closure. */
  closure?: ClosureSchema;
  /** Called after a save that closed or reopened dates. */
  onDatesChanged: (closureId: string) => void;
  onClose: () => void;
}

export function ClosureSheet({
  closure,
  onDatesChanged,
  onClose,
}: ClosureSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const idempotencyKey = useIdempotencyKey();
  const [createClosure] = useCreateClosureMutation();
  const [updateClosure] = useUpdateClosureMutation();
  const hasPastStart = closure !== undefined && closure.startsOn < today;
  const form = useForm({
    initialValues: {
      startsOn: closure?.startsOn ?? '',
      endsOn: closure?.endsOn ?? '',
      reason: closure?.reason ?? '',
    },
    schema: z.object({
      startsOn: z.string().min(1, t('schedule.closures.startRequired')),
      endsOn: z.string(),
      reason: z.string().trim(),
    }),
    async onSubmit(values) {
      const closureBody = { ...values, endsOn: resolveEndDate(values) };
      const request = closure
        ? updateClosure({ id: closure.id, closureBody })
        : createClosure({
            createClosureBody: { ...closureBody, idempotencyKey },
          });
      const { id, startsOn, endsOn } = await request.unwrap();
      if (startsOn !== closure?.startsOn || endsOn !== closure.endsOn) {
        onDatesChanged(id);
      }
      showToast(
        t(closure ? 'schedule.closures.updated' : 'schedule.closures.created'),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(closure ? 'schedule.closures.edit' : 'schedule.closures.add')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('common.save')} />}
      onClose={onClose}
    >
      <DateField
        label={t('schedule.closures.startsOn')}
        today={today}
        minDate={today}
        isDisabled={hasPastStart}
        {...form.bindField('startsOn')}
      />
      <DateField
        label={t('schedule.closures.endsOn')}
        today={today}
        minDate={form.values.startsOn > today ? form.values.startsOn : today}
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
