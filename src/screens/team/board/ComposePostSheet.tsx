import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { showToast } from '../../../components/feedback/toast';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useCreateTeamPostMutation } from '../../../redux/api/generated-api';

const MAX_POST_LENGTH = 2000;

export function ComposePostSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  const [createTeamPost] = useCreateTeamPostMutation();
  const form = useForm({
    initialValues: { body: '' },
    schema: z.object({
      body: z.string().trim().min(1, t('team.board.bodyRequired')),
    }),
    async onSubmit({ body }) {
      await createTeamPost({
        createTeamPostBody: { body, idempotencyKey },
      }).unwrap();
      showToast(t('team.board.posted'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('team.board.compose')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={<SubmitButton form={form} label={t('team.board.post')} />}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('team.board.body')}
        hint={t('team.board.bodyHint')}
        maxLength={MAX_POST_LENGTH}
        {...form.bindField('body')}
      />
    </FormSheet>
  );
}
