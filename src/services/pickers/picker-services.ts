export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** The value to append to a FormData. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export interface DocumentPickerService {
  /** Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'canceled' | 'permission_denied' | 'invalid_image' };

export interface PhotoPickerService {
  /** Picks a photo and shrinks it to a JPEG. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}
