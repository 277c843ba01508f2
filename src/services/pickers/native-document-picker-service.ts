import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type { DocumentPickerService } from './picker-services';

export const nativeDocumentPicker: DocumentPickerService = {
  async pickSpreadsheet() {
    try {
      // No type filter: providers label CSV inconsistently, and the server explains a wrong file.
      const [document] = await pick();
      const name = document.name ?? 'schedule';
      const type = document.type ?? 'application/octet-stream';
      return {
        name,
        sizeBytes: document.size,
        formDataPart: { uri: document.uri, name, type },
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
