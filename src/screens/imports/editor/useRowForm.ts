import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import type {
  ImportRowSchema,
  UpdateImportRowBody,
} from '../../../redux/api/generated-api';
import { useUpdateImportRowMutation } from '../../../redux/api/imports-api';
import { buildRowValues, createRowSchema } from './row-form';

export type RowForm = ReturnType<typeof useRowForm>['form'];

export function useRowForm(
  importId: string,
  row: ImportRowSchema,
  onSaved: () => void,
) {
  const { t } = useTranslation();
  const { countryCode } = useMembership().center;
  const [updateImportRow] = useUpdateImportRowMutation();

  async function saveRow(body: UpdateImportRowBody) {
    await updateImportRow({
      id: importId,
      rowKey: row.key,
      updateImportRowBody: body,
    }).unwrap();
    onSaved();
    showToast(
      t(body.isSkipped ? 'imports.editor.skipped' : 'imports.editor.saved', {
        rowNumber: row.rowNumber,
      }),
    );
  }

  const form = useForm({
    initialValues: buildRowValues(row, countryCode),
    schema: createRowSchema(t),
    onSubmit: saveRow,
  });
  const [skipRow, isSkipping] = useAsyncAction(() =>
    saveRow({ isSkipped: true }),
  );

  return { form, skipRow, isSkipping };
}
