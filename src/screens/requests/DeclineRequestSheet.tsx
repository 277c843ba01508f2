import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { showToast } from '../../components/feedback/toast';
import { TextField } from '../../components/inputs/TextField';
import { FormSheet } from '../../components/modals/FormSheet';
import { AppText } from '../../components/text/AppText';
import { MAX_REASON_LENGTH } from '../../constants/scheduling';
import { useForm } from '../../hooks/useForm';
import {
  useDeclineScheduleRequestMutation,
  type ScheduleRequestSchema,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';

interface DeclineRequestSheetProps {
  request: ScheduleRequestSchema;
  onClose: () => void;
}

export function DeclineRequestSheet({
  request,
  onClose,
}: DeclineRequestSheetProps) {
  const { t } = useTranslation();
  const [declineRequest] = useDeclineScheduleRequestMutation();
  const name = getFirstName(request.student.name);
  const form = useForm({
    initialValues: { note: '' },
    schema: z.object({ note: z.string().trim() }),
    async onSubmit(declineScheduleRequestBody) {
      await declineRequest({
        id: request.id,
        declineScheduleRequestBody,
      }).unwrap();
      showToast(t('schedule.requests.declined'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('schedule.requests.declineTitle')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <SubmitButton
          form={form}
          variant="destructive"
          label={t('schedule.requests.declineConfirm')}
        />
      }
      onClose={onClose}
    >
      <AppText color="textSecondary">
        {t('schedule.requests.declineDescription', { name })}
      </AppText>
      <TextField
        multiline
        label={t('schedule.requests.declineNote')}
        maxLength={MAX_REASON_LENGTH}
        {...form.bindField('note')}
      />
    </FormSheet>
  );
}
