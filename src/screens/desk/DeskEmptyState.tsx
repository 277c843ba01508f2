import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { NoStudentsState } from './NoStudentsState';
import type { DeskFilter } from './useDeskItems';

interface DeskEmptyStateProps {
  query: string;
  filter: DeskFilter;
}

export function DeskEmptyState({ query, filter }: DeskEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const name = query.trim();

  if (name) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon={Search}
        title={t('desk.noMatch', { name })}
        description={t('common.noMatchesHint')}
        action={{
          label: t('desk.addStudent'),
          icon: UserPlus,
          isDisabled: isReadOnly,
          onPress: () => navigation.navigate('AddStudent', { name }),
        }}
      />
    );
  }
  if (filter === 'all') {
    return <NoStudentsState />;
  }
  return (
    <EmptyState
      isCompact
      tone="neutral"
      icon={Users}
      title={t(`desk.groups.${filter}.empty`)}
    />
  );
}
