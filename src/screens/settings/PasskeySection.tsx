import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import {
  useRemovePasskeyMutation,
  type PasskeySchema,
} from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { addPasskey } from '../../redux/thunks/passkey-thunks';
import { CurrentPinSheet } from './CurrentPinSheet';

export function PasskeySection({ passkeys }: { passkeys: PasskeySchema[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const services = useServices();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);

  async function handlePinSubmit(pin: string) {
    const failure = await dispatch(addPasskey(pin));
    if (!failure) {
      showToast(t('settings.passkeys.added'));
    } else if (failure !== 'canceled') {
      showToast(t(`settings.passkeys.failures.${failure}`), { isError: true });
    }
    setIsPinSheetOpen(false);
  }

  return (
    <>
      <SectionHeader title={t('settings.passkeys.title')} />
      <ListGroup>
        {passkeys.map(passkey => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
        {passkeys.length === 0 && (
          <ListRow
            leading={<IconCircle icon={KeyRound} />}
            title={t('settings.passkeys.emptyTitle')}
            subtitle={t('settings.passkeys.emptyDescription')}
          />
        )}
      </ListGroup>
      {services.passkeys.isSupported() ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('settings.passkeys.add')}
          onPress={() => setIsPinSheetOpen(true)}
        />
      ) : (
        <Caption>{t('settings.passkeys.unsupported')}</Caption>
      )}
      {isPinSheetOpen && (
        <CurrentPinSheet
          description={t('settings.passkeys.pinReason')}
          onSubmit={handlePinSubmit}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </>
  );
}

function PasskeyRow({ passkey }: { passkey: PasskeySchema }) {
  const { t } = useTranslation();
  const { formatDateFrom, getLocalDate } = useFormats();
  const today = useToday();
  const [removePasskey] = useRemovePasskeyMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = passkey.deviceName || t('settings.passkeys.unnamed');
  const date = formatDateFrom(
    getLocalDate(passkey.lastUsedAt ?? passkey.createdAt),
    today,
  );

  async function handleConfirm() {
    await removePasskey({ id: passkey.id }).unwrap();
    showToast(t('settings.passkeys.removed'));
  }

  return (
    <>
      <ListRow
        leading={<IconCircle icon={KeyRound} />}
        title={name}
        subtitle={t(
          passkey.lastUsedAt
            ? 'settings.lastUsed'
            : 'settings.passkeys.addedOn',
          { date },
        )}
        action={
          <IconButton
            icon={Trash}
            label={t('settings.passkeys.removeNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={KeyRound}
          title={t('settings.passkeys.removeTitle')}
          description={t('settings.passkeys.removeDescription')}
          confirmLabel={t('common.remove')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
