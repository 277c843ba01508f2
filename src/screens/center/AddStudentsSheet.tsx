import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/modals/BottomSheet';

export function AddStudentsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(routeName: 'Imports' | 'AddStudent') {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet title={t('center.setup.addStudents')} onClose={onClose}>
      <ListGroup>
        <ListRow
          hasChevron
          title={t('center.setup.import')}
          subtitle={t('center.setup.importHint')}
          leading={<IconCircle icon={FileSpreadsheet} tone="accent" />}
          onPress={() => openScreen('Imports')}
        />
        <ListRow
          hasChevron
          title={t('center.setup.addOne')}
          subtitle={t('center.setup.addOneHint')}
          leading={<IconCircle icon={UserRoundPlus} />}
          onPress={() => openScreen('AddStudent')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
