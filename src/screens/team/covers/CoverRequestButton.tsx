import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { Caption } from '../../../components/text/Caption';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  useCancelCoverRequestMutation,
  useCreateCoverRequestMutation,
  type ShiftSchema,
} from '../../../redux/api/generated-api';

interface CoverRequestButtonProps {
  shift: ShiftSchema;
  onDone: () => void;
}

/** Requests cover for shift, or cancels its open request. */
export function CoverRequestButton({ shift, onDone }: CoverRequestButtonProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [createCoverRequest] = useCreateCoverRequestMutation();
  const [cancelCoverRequest] = useCancelCoverRequestMutation();
  const { id: shiftId, openCoverRequestId } = shift;

  const [handlePress, isBusy] = useAsyncAction(async () => {
    if (openCoverRequestId) {
      await cancelCoverRequest({ id: openCoverRequestId }).unwrap();
      showToast(t('team.covers.canceled'));
    } else {
      await createCoverRequest({
        createCoverRequestBody: { shiftId },
      }).unwrap();
      showToast(t('team.covers.requested'));
    }
    onDone();
  });
  const buttonProps = { isBusy, isDisabled: isReadOnly, onPress: handlePress };

  if (openCoverRequestId) {
    return (
      <Button
        variant="secondary"
        label={t('team.covers.cancel')}
        {...buttonProps}
      />
    );
  }
  return (
    <>
      <Caption isCentered>{t('team.covers.requestHint')}</Caption>
      <Button
        icon={ArrowLeftRight}
        label={t('team.covers.request')}
        {...buttonProps}
      />
    </>
  );
}
