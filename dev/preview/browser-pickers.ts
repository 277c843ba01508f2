import type {
  DocumentPickerService,
  PhotoPickerService,
  PickedFile,
} from '../../src/services/pickers/picker-services';

function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, sizeBytes: file.size, formDataPart: file }
          : null,
      );
    });
    input.click();
  });
}

export const browserDocumentPicker: DocumentPickerService = {
  pickSpreadsheet: () => pickFile(''),
};

export const browserPhotoPicker: PhotoPickerService = {
  async pickPhoto() {
    const file = await pickFile('image/*');
    return file ? { status: 'picked', file } : { status: 'canceled' };
  },
};
