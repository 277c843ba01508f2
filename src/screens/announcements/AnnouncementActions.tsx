import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { showToast } from '../../components/feedback/toast';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useDeleteAnnouncementMutation } from '../../redux/api/generated-api';

export function AnnouncementActions({
  announcementId,
}: {
  announcementId: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [deleteAnnouncement] = useDeleteAnnouncementMutation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function handleDelete() {
    await deleteAnnouncement({ id: announcementId }).unwrap();
    navigation.goBack();
    showToast(t('announcements.deletion.done'));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="danger"
          icon={Trash}
          label={t('common.delete')}
          isDisabled={isReadOnly}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <Button
          icon={Pencil}
          label={t('common.edit')}
          isDisabled={isReadOnly}
          onPress={() =>
            navigation.navigate('AnnouncementComposer', { announcementId })
          }
        />
      </ButtonRow>
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('announcements.deletion.title')}
          description={t('announcements.deletion.description')}
          confirmLabel={t('announcements.deletion.confirm')}
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
