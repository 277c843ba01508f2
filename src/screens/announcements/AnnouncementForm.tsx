import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { TextField } from '../../components/inputs/TextField';
import { Caption } from '../../components/text/Caption';
import { useForm } from '../../hooks/useForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import {
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { FormScreen } from '../common/FormScreen';
import { AnnouncementPreview } from './AnnouncementPreview';

const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 2000;

interface AnnouncementFormProps {
  /** The announcement to edit. Without it, the form posts a new one. */
  announcementId?: string;
  initialTitle?: string;
  initialBody?: string;
}

export function AnnouncementForm({
  announcementId,
  initialTitle = '',
  initialBody = '',
}: AnnouncementFormProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const bodyRef = useRef<TextInput>(null);
  const [createAnnouncement] = useCreateAnnouncementMutation();
  const [updateAnnouncement] = useUpdateAnnouncementMutation();
  const clientAnnouncementId = useIdempotencyKey();
  const mode = announcementId ? 'edit' : 'new';

  const form = useForm({
    initialValues: { title: initialTitle, body: initialBody },
    schema: z.object({
      title: z
        .string()
        .trim()
        .min(1, t('announcements.composer.titleRequired'))
        .max(MAX_TITLE_LENGTH, t('announcements.composer.tooLong')),
      body: z
        .string()
        .trim()
        .min(1, t('announcements.composer.bodyRequired'))
        .max(MAX_BODY_LENGTH, t('announcements.composer.tooLong')),
    }),
    async onSubmit(announcementBody) {
      const request = announcementId
        ? updateAnnouncement({ id: announcementId, announcementBody })
        : createAnnouncement({
            newAnnouncementBody: { ...announcementBody, clientAnnouncementId },
          });
      await request.unwrap();
      navigation.goBack();
      showToast(t(`announcements.composer.${mode}Done`));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(`announcements.composer.${mode}Title`)}
      submitLabel={t(`announcements.composer.${mode}Submit`)}
      isSubmitDisabled={isReadOnly}
    >
      <TextField
        label={t('announcements.composer.titleLabel')}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => bodyRef.current?.focus()}
        trailing={
          <Caption style={tw`pr-3.5`}>
            {t('common.characterCount', {
              length: form.values.title.length,
              maxLength: MAX_TITLE_LENGTH,
            })}
          </Caption>
        }
        {...form.bindField('title')}
      />
      <TextField
        ref={bodyRef}
        multiline
        numberOfLines={6}
        label={t('announcements.composer.bodyLabel')}
        maxLength={MAX_BODY_LENGTH}
        {...form.bindField('body')}
      />
      <SectionHeader title={t('announcements.composer.preview')} />
      <AnnouncementPreview {...form.values} />
      <Caption>{t(`announcements.composer.${mode}Hint`)}</Caption>
    </FormScreen>
  );
}
