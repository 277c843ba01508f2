import ImagePicker from 'react-native-image-crop-picker';
import { nativePhotoPicker } from './native-photo-picker-service';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

it('returns a photo from the library as an upload', async () => {
  ImagePicker.openPicker.mockResolvedValue({
    path: 'file:///a.jpg',
    mime: 'image/jpeg',
    size: 9,
  });

  const { file } = await nativePhotoPicker.pickPhoto('library');

  expect(file.formDataPart).toEqual({
    uri: 'file:///a.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it.each([
  ['E_PICKER_CANCELLED', 'canceled'],
  ['E_NO_CAMERA_PERMISSION', 'permission_denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'invalid_image'],
])('reports %s as %s', async (code, status) => {
  ImagePicker.openCamera.mockRejectedValue({ code });

  await expect(nativePhotoPicker.pickPhoto('camera')).resolves.toEqual({
    status,
  });
});
