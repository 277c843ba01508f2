import ImagePicker from 'react-native-image-crop-picker';
import type { PhotoPickerService, PhotoPickResult } from './picker-services';

const FILE_NAME = 'photo.jpg';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 1600,
  compressImageMaxHeight: 1600,
  compressImageQuality: 0.8,
} as const;

const RESULT_BY_ERROR_CODE: Record<string, PhotoPickResult> = {
  E_PICKER_CANCELLED: { status: 'canceled' },
  E_NO_CAMERA_PERMISSION: { status: 'permission_denied' },
  E_NO_LIBRARY_PERMISSION: { status: 'permission_denied' },
  E_NO_IMAGE_DATA_FOUND: { status: 'invalid_image' },
};

export const nativePhotoPicker: PhotoPickerService = {
  async pickPhoto(source) {
    try {
      const image = await (source === 'camera'
        ? ImagePicker.openCamera(PICKER_OPTIONS)
        : ImagePicker.openPicker(PICKER_OPTIONS));
      const formDataPart = {
        uri: image.path,
        name: FILE_NAME,
        type: image.mime,
      };
      return {
        status: 'picked',
        file: { name: FILE_NAME, sizeBytes: image.size, formDataPart },
      };
    } catch (error) {
      const code =
        error instanceof Object && 'code' in error ? String(error.code) : '';
      const result = RESULT_BY_ERROR_CODE[code];
      if (!result) {
        throw error;
      }
      return result;
    }
  },
};
