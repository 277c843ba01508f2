import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useTheme } from '../../themes/ThemeProvider';
import { AddStudentsSheet } from './AddStudentsSheet';

/** A new center's first steps, until its first guardian is invited. */
export function SetupChecklist({ studentCount }: { studentCount: number }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasStudents = studentCount > 0;

  return (
    <View style={tw`gap-4 pt-4`}>
      <IllustratedHeading
        icon={ConciergeBell}
        title={t('center.setup.title')}
        description={t('center.setup.description')}
      />
      <ListGroup>
        <ListRow
          title={t('center.setup.createCenter')}
          subtitle={t('center.setup.createCenterHint')}
          leading={<IconCircle icon={Check} />}
        />
        <ListRow
          hasChevron
          title={t('center.setup.addStudents')}
          subtitle={
            hasStudents
              ? t('center.setup.studentsAdded', { count: studentCount })
              : t('center.setup.addStudentsHint')
          }
          leading={
            hasStudents ? (
              <IconCircle icon={Check} />
            ) : (
              <IconCircle icon={FileSpreadsheet} tone="accent" />
            )
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          hasChevron
          title={t('center.setup.inviteParents')}
          subtitle={t('center.setup.inviteParentsHint')}
          leading={<IconCircle icon={Send} tone="info" />}
          onPress={() => navigation.navigate('Students')}
        />
      </ListGroup>
      {isSheetOpen && (
        <AddStudentsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
