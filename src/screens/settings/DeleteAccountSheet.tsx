import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { clearSession } from '../../redux/thunks/session-thunks';
import { CurrentPinSheet } from './CurrentPinSheet';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  async function handlePinSubmit(pin: string) {
    await deleteAccount({ currentPinBody: { pin } }).unwrap();
    await dispatch(clearSession('account_deleted'));
  }

  return (
    <CurrentPinSheet
      description={t('settings.deletion.pinReason')}
      onSubmit={handlePinSubmit}
      onClose={onClose}
    />
  );
}
