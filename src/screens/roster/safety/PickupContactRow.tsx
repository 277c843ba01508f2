import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { showToast } from '../../../components/feedback/toast';
import { Avatar } from '../../../components/images/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useFormats } from '../../../hooks/useFormats';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import {
  useDeletePickupContactMutation,
  type PickupContactSchema,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import { useWindowSize } from '../../../themes/useWindowSize';
import { getFirstName } from '../../../utils/names';
import { useRosterAccess } from '../useRosterAccess';
import { PickupContactSheet } from './PickupContactSheet';

interface PickupContactRowProps {
  student: StudentSchema;
  contact: PickupContactSchema;
}

export function PickupContactRow({ student, contact }: PickupContactRowProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormats();
  const callPhone = usePhoneCall();
  const { isNarrow } = useWindowSize();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove'>();
  const [deleteContact] = useDeletePickupContactMutation();
  const { name, relation, phone } = contact;

  async function removeContact() {
    await deleteContact({ id: student.id, contactId: contact.id }).unwrap();
    showToast(t('roster.contact.removed', { name }));
  }

  return (
    <>
      <ListRow
        leading={!isNarrow && <Avatar name={name} size={40} />}
        title={name}
        subtitle={
          [relation, phone && formatPhone(phone)].filter(Boolean).join('\n') ||
          null
        }
        onPress={
          isAdmin && !isReadOnly ? () => setOpenSheet('edit') : undefined
        }
        action={
          <>
            {phone ? (
              <IconButton
                icon={Phone}
                variant="tinted"
                label={t('roster.contact.callFor', { name })}
                onPress={() => callPhone(phone)}
              />
            ) : null}
            {isAdmin && (
              <IconButton
                icon={Trash}
                label={t('roster.contact.removeFor', { name })}
                onPress={() => setOpenSheet('remove')}
              />
            )}
          </>
        }
      />
      {openSheet === 'edit' && (
        <PickupContactSheet
          studentId={student.id}
          contact={contact}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('roster.contact.removeTitle', { name })}
          description={t('roster.contact.removeDescription', {
            student: getFirstName(student.name),
          })}
          confirmLabel={t('common.remove')}
          onConfirm={removeContact}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
