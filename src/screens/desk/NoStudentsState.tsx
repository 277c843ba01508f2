import { useNavigation } from '@react-navigation/native';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';

export function NoStudentsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const action = {
    label: t('desk.addStudent'),
    icon: UserPlus,
    isDisabled: useIsReadOnly(),
    onPress: () => navigation.navigate('AddStudent'),
  };
  return (
    <EmptyState
      icon={ConciergeBell}
      title={t('desk.noStudents.title')}
      description={t('desk.noStudents.description')}
      action={role === 'tutor' ? undefined : action}
    />
  );
}
