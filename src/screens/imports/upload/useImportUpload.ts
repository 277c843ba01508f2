import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useUploadImportMutation } from '../../../redux/api/imports-api';
import type { PickedFile } from '../../../services/pickers/picker-services';
import type { ApiError } from '../../../utils/api-errors';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const FILE_TOO_LARGE_ERROR: ApiError = {
  status: null,
  code: 'import_file_too_large',
  details: {},
};

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; file: PickedFile }
  | { status: 'failed'; file: PickedFile; error: unknown };

export type ImportUpload = ReturnType<typeof useImportUpload>;

export function useImportUpload() {
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const [uploadImport] = useUploadImportMutation();
  const [state, setState] = useState<UploadState>({ status: 'idle' });

  async function uploadFile(file: PickedFile) {
    if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      setState({ status: 'failed', file, error: FILE_TOO_LARGE_ERROR });
      return;
    }
    setState({ status: 'uploading', file });
    const { data: job, error } = await uploadImport(file);
    setState(job ? { status: 'idle' } : { status: 'failed', file, error });
    if (job && navigation.isFocused()) {
      navigation.navigate('ImportJob', { importId: job.id });
    }
  }

  const [pickFile] = useAsyncAction(async () => {
    const file = await documentPicker.pickSpreadsheet();
    if (file) {
      await uploadFile(file);
    }
  });

  return { state, pickFile, uploadFile };
}
