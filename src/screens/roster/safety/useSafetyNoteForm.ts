import { z } from 'zod';
import { useForm } from '../../../hooks/useForm';

const MAX_NOTE_LENGTH = 500;

/** Returns the form of a restriction or a health note, and the props of its one TextField. */
export function useSafetyNoteForm(
  initialNote: string | null,
  saveNote: (note: string) => Promise<void>,
) {
  const form = useForm({
    initialValues: { note: initialNote ?? '' },
    schema: z.object({ note: z.string().trim() }),
    onSubmit: ({ note }) => saveNote(note),
  });
  const fieldProps = {
    multiline: true,
    isLabelHidden: true,
    maxLength: MAX_NOTE_LENGTH,
    ...form.bindField('note'),
  };
  return { form, fieldProps };
}
