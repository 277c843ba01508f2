import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useAppDispatch } from '../../redux/hooks';
import { pendingMessagesRemoved } from '../../redux/slices/pending-messages-slice';

export function DeleteUnsentButton({
  clientMessageId,
}: {
  clientMessageId: string;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <InlineButton
        isFootnote
        label={t('common.delete')}
        color="textSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('messaging.deleteUnsent.title')}
          description={t('messaging.deleteUnsent.description')}
          confirmLabel={t('messaging.deleteUnsent.confirm')}
          onConfirm={() => dispatch(pendingMessagesRemoved([clientMessageId]))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
