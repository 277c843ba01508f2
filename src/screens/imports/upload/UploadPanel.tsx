import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import {
  IllustratedHeading,
  type IllustratedHeadingProps,
} from '../../../components/headers/IllustratedHeading';
import { Caption } from '../../../components/text/Caption';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { getErrorMessage } from '../../../i18n/error-messages';
import { useTheme } from '../../../themes/ThemeProvider';
import { getErrorCode, SERVER_UNREACHABLE } from '../../../utils/api-errors';
import type { ImportUpload } from './useImportUpload';

function PanelHeading(props: IllustratedHeadingProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`mb-2`}>
      <IllustratedHeading {...props} />
    </View>
  );
}

export function UploadPanel({ state, pickFile, uploadFile }: ImportUpload) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();

  if (state.status === 'idle') {
    return (
      <>
        <PanelHeading
          icon={FileSpreadsheet}
          title={t('imports.upload.title')}
          description={t('imports.upload.description')}
        />
        <Button
          icon={Upload}
          label={t('imports.upload.choose')}
          isDisabled={isReadOnly}
          onPress={pickFile}
        />
        <Caption isCentered>{t('imports.upload.formats')}</Caption>
      </>
    );
  }

  const fileName = state.file.name;
  if (state.status === 'uploading') {
    return (
      <>
        <PanelHeading
          icon={FileSearch}
          title={t('imports.upload.readingTitle')}
          description={t('imports.upload.readingDescription')}
        />
        <Button
          isBusy
          label={t('imports.upload.readingTitle')}
          onPress={pickFile}
        />
        <Caption isCentered>{fileName}</Caption>
      </>
    );
  }

  const isUnreachable = getErrorCode(state.error) === SERVER_UNREACHABLE;
  return (
    <>
      <PanelHeading
        icon={isUnreachable ? CloudOff : FileX}
        tone={isUnreachable ? 'neutral' : 'danger'}
        title={t(
          isUnreachable
            ? 'imports.upload.notSentTitle'
            : 'imports.upload.refusedTitle',
        )}
        description={getErrorMessage(state.error)}
      />
      {isUnreachable && (
        <Button
          icon={RotateCw}
          label={t('common.tryAgain')}
          onPress={() => uploadFile(state.file)}
        />
      )}
      <Button
        icon={Upload}
        variant={isUnreachable ? 'secondary' : 'primary'}
        label={t('imports.upload.chooseAnother')}
        isDisabled={isReadOnly}
        onPress={pickFile}
      />
      <Caption isCentered>{fileName}</Caption>
    </>
  );
}
