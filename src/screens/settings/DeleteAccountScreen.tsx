import BellOff from 'lucide-react-native/icons/bell-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import School from 'lucide-react-native/icons/school';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useMembership } from '../../hooks/useMembership';
import { StackScreen } from '../common/StackScreen';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <StackScreen
      hasReadOnlyNotice={false}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.confirm')}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <IllustratedHeading
        icon={Trash}
        tone="danger"
        title={t('settings.deletion.title')}
        description={t('settings.deletion.description')}
      />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={BellOff} tone="warning" />}
          title={t('settings.deletion.accessTitle')}
          subtitle={t(
            role === 'guardian'
              ? 'settings.deletion.guardianAccess'
              : 'settings.deletion.staffAccess',
          )}
        />
        <ListRow
          leading={<IconCircle icon={KeyRound} tone="danger" />}
          title={t('settings.deletion.signInTitle')}
          subtitle={t('settings.deletion.signIn')}
        />
        <ListRow
          leading={<IconCircle icon={School} tone="info" />}
          title={t('settings.deletion.recordsTitle')}
          subtitle={t('settings.deletion.records')}
        />
      </ListGroup>
      {isSheetOpen && (
        <DeleteAccountSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
