import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  useSignOutDeviceMutation,
  type DeviceSchema,
} from '../../redux/api/generated-api';

export function DeviceSection({ devices }: { devices: DeviceSchema[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.devices.title')} />
      <ListGroup>
        {devices.map(device => (
          <DeviceRow key={device.id} device={device} />
        ))}
      </ListGroup>
      <Caption>
        {t(
          devices.length > 1
            ? 'settings.devices.hint'
            : 'settings.devices.noOthers',
        )}
      </Caption>
    </>
  );
}

function DeviceRow({ device }: { device: DeviceSchema }) {
  const { t } = useTranslation();
  const { formatDateFrom, getLocalDate } = useFormats();
  const today = useToday();
  const [signOutDevice] = useSignOutDeviceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.name || t('settings.devices.unnamed');

  async function handleConfirm() {
    await signOutDevice({ id: device.id }).unwrap();
    showToast(t('settings.devices.signedOut', { name }));
  }

  if (device.isCurrent) {
    return (
      <ListRow
        leading={<IconCircle icon={Smartphone} />}
        title={name}
        subtitle={t('settings.devices.current')}
      />
    );
  }
  return (
    <>
      <ListRow
        leading={<IconCircle icon={Smartphone} tone="info" />}
        title={name}
        subtitle={t('settings.lastUsed', {
          date: formatDateFrom(getLocalDate(device.lastUsedAt), today),
        })}
        action={
          <InlineButton
            color="dangerText"
            label={t('settings.devices.signOut')}
            accessibilityLabel={t('settings.devices.signOutNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={LogOut}
          title={t('settings.devices.signOutTitle', { name })}
          description={t('settings.devices.signOutDescription')}
          confirmLabel={t('settings.devices.confirmSignOut')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
