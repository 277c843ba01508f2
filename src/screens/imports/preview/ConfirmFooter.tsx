import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Caption } from '../../../components/text/Caption';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ImportJobSchema } from '../../../redux/api/generated-api';
import { useConfirmImportMutation } from '../../../redux/api/imports-api';
import { useWindowSize } from '../../../themes/useWindowSize';
import { ConsentSheet, needsConsent } from './ConsentSheet';

export function ConfirmFooter({ job }: { job: ImportJobSchema }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowSize();
  const isReadOnly = useIsReadOnly();
  const [confirmImport] = useConfirmImportMutation();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const sendConfirmation = () => confirmImport({ id: job.id }).unwrap();
  const [runConfirmation, isConfirming] = useAsyncAction(sendConfirmation);
  const { studentCount, blockedRowCount } = job.summary;
  const notes = [
    ...(blockedRowCount > 0
      ? [t('imports.preview.blockedNote', { count: blockedRowCount })]
      : []),
    t('imports.preview.unsavedNote'),
  ];

  return (
    <>
      <Caption isCentered>{isNarrow ? notes[0] : notes.join('\n')}</Caption>
      <Button
        label={
          studentCount > 0
            ? t('imports.preview.confirm', { count: studentCount })
            : t('imports.preview.nothingToImport')
        }
        isBusy={isConfirming}
        isDisabled={isReadOnly || studentCount === 0}
        onPress={() =>
          needsConsent(job) ? setIsAskingConsent(true) : runConfirmation()
        }
      />
      {isAskingConsent && (
        <ConsentSheet
          job={job}
          onConfirm={sendConfirmation}
          onClose={() => setIsAskingConsent(false)}
        />
      )}
    </>
  );
}
