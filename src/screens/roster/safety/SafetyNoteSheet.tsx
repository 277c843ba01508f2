import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';

const MAX_NOTE_LENGTH = 500;

interface SafetyNoteSheetProps {
  title: string;
  placeholder: string;
  hint: string;
  initialNote: string | null;
  onSave: (note: string) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

export function SafetyNoteSheet({
  title,
  placeholder,
  hint,
  initialNote,
  onSave,
  onClose,
  children,
}: SafetyNoteSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { note: initialNote ?? '' },
    schema: z.object({ note: z.string().trim() }),
    onSubmit: ({ note }) => onSave(note),
  });

  return (
    <FormSheet
      title={title}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        multiline
        isLabelHidden
        label={title}
        placeholder={placeholder}
        hint={hint}
        maxLength={MAX_NOTE_LENGTH}
        {...form.bindField('note')}
      />
      {children}
    </FormSheet>
  );
}
