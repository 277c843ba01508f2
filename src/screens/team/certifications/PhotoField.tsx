import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { IconButton } from '../../../components/buttons/IconButton';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import type {
  PhotoSource,
  PickedFile,
} from '../../../services/pickers/picker-services';
import { useTheme } from '../../../themes/ThemeProvider';
import { readDataUrl } from '../../../utils/data-urls';
import { PhotoPreview } from './PhotoPreview';
import { StoredPhoto } from './StoredPhoto';

const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

export type PhotoValue =
  | { kind: 'none' }
  | { kind: 'stored'; fileUrl: string }
  | { kind: 'picked'; file: PickedFile; uri: string };

type PhotoProblem = 'invalid' | 'tooLarge' | `${PhotoSource}Denied`;

export function buildPhotoValue(
  fileUrl: string | null | undefined,
): PhotoValue {
  return fileUrl ? { kind: 'stored', fileUrl } : { kind: 'none' };
}

async function getPreviewUri({ formDataPart }: PickedFile): Promise<string> {
  return 'uri' in formDataPart ? formDataPart.uri : readDataUrl(formDataPart);
}

interface PhotoFieldProps {
  value: PhotoValue;
  onChange: (value: PhotoValue) => void;
  isDisabled: boolean;
}

export function PhotoField({ value, onChange, isDisabled }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { photoPicker } = useServices();
  const [initialValue] = useState(value);
  const [problem, setProblem] = useState<PhotoProblem>();

  const [pickPhoto] = useAsyncAction(async (source: PhotoSource) => {
    setProblem(undefined);
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'permission_denied') {
      setProblem(`${source}Denied`);
    } else if (result.status === 'invalid_image') {
      setProblem('invalid');
    } else if (result.status === 'picked') {
      await acceptFile(result.file);
    }
  });

  async function acceptFile(file: PickedFile) {
    if ((file.sizeBytes ?? 0) > MAX_PHOTO_BYTES) {
      setProblem('tooLarge');
      return;
    }
    onChange({ kind: 'picked', file, uri: await getPreviewUri(file) });
  }

  function rejectPickedFile() {
    setProblem('invalid');
    onChange(initialValue);
  }

  return (
    <>
      <FieldFrame
        label={t('team.photo.label')}
        hint={t('team.photo.hint')}
        error={problem && t(`team.photo.problems.${problem}`)}
      >
        {value.kind !== 'none' && (
          <View style={tw`mb-1.5`}>
            {value.kind === 'stored' ? (
              <StoredPhoto fileUrl={value.fileUrl} />
            ) : (
              <PhotoPreview uri={value.uri} onError={rejectPickedFile} />
            )}
            <View
              style={tw`absolute right-2 top-2 rounded-full border border-border bg-background`}
            >
              <IconButton
                icon={X}
                label={t('team.photo.remove')}
                isDisabled={isDisabled}
                onPress={() => onChange({ kind: 'none' })}
              />
            </View>
          </View>
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Camera}
            label={t('team.photo.camera')}
            isDisabled={isDisabled}
            onPress={() => pickPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('team.photo.library')}
            isDisabled={isDisabled}
            onPress={() => pickPhoto('library')}
          />
        </ButtonRow>
      </FieldFrame>
      {(problem === 'cameraDenied' || problem === 'libraryDenied') && (
        <Button
          isCompact
          variant="text"
          label={t('team.photo.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
}
