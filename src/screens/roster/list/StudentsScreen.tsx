import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { useTheme } from '../../../themes/ThemeProvider';
import { StackScreen } from '../../common/StackScreen';
import { useRosterAccess } from '../useRosterAccess';
import { useStudentsQuery } from '../useStudents';
import { StudentList } from './StudentList';
import { StudentListSkeleton } from './StudentListSkeleton';

function EmptyRoster() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  return (
    <View style={tw`grow items-center justify-center gap-2 pb-10`}>
      <IllustratedHeading
        icon={Users}
        title={t('roster.list.emptyTitle')}
        description={t('roster.list.emptyDescription')}
      />
      <Button
        label={t('roster.addStudent')}
        icon={Plus}
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('AddStudent')}
        style={tw`mt-2 min-w-56`}
      />
      {isAdmin && (
        <Button
          label={t('roster.list.import')}
          variant="text"
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('Imports')}
        />
      )}
    </View>
  );
}

export function StudentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useRosterAccess();
  const studentsQuery = useStudentsQuery();
  const isEmpty = studentsQuery.currentData?.length === 0;

  return (
    <StackScreen
      title={t('roster.title')}
      isScrollable={isEmpty}
      onRefresh={studentsQuery.refetch}
      headerAction={
        !isEmpty && (
          <IconButton
            icon={Plus}
            variant="tinted"
            label={t('roster.addStudent')}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('AddStudent')}
          />
        )
      }
    >
      <QueryBoundary
        isPadded
        query={studentsQuery}
        skeleton={<StudentListSkeleton />}
      >
        {students =>
          isEmpty ? (
            <EmptyRoster />
          ) : (
            <StudentList
              students={students}
              onRefresh={studentsQuery.refetch}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
